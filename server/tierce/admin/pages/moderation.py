from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import Select, or_, select

from tierce.admin.context import AdminPage
from tierce.admin.listing import ListQuery, load_listing
from tierce.chat.moderation import moderate_message
from tierce.models import Message, MessageState, Thread, User
from tierce.school.service import get_school_settings
from tierce.translation import mark_translatable as _

CONTEXT_MESSAGE_COUNT = 5

router = APIRouter(prefix="/moderation")


@router.get("")
async def list_reported_messages(page: AdminPage, parameters: ListQuery) -> Response:
    statement = (
        _select_messages_with_authors()
        .add_columns(Thread)
        .join(Thread, Thread.id == Message.thread_id)
        .where(
            Message.author_id.is_not(None),
            or_(Message.report_count > 0, Message.state == MessageState.HIDDEN),
        )
        .order_by(Message.report_count.desc(), Message.created_at.desc())
    )
    columns = [Message.text, Thread.title, User.first_name, User.last_name]
    listing = await load_listing(page.session, statement, parameters, columns)
    return page.render_template("moderation.html", listing=listing)


@router.get("/{message_id:uuid}")
async def show_reported_message(page: AdminPage, message_id: UUID) -> Response:
    reported = await page.get_row(Message, message_id)
    rows = await page.session.execute(
        _select_messages_with_authors()
        .where(Message.thread_id == reported.thread_id)
        .where(
            Message.sequence.between(
                reported.sequence - CONTEXT_MESSAGE_COUNT, reported.sequence + CONTEXT_MESSAGE_COUNT
            )
        )
        .order_by(Message.sequence)
    )
    return page.render_template(
        "reported_message.html",
        reported=reported,
        rows=rows.all(),
        thread=await page.get_row(Thread, reported.thread_id),
        time_zone=(await get_school_settings(page.session)).time_zone,
    )


@router.post("/{message_id:uuid}/{state}")
async def decide_on_message(page: AdminPage, message_id: UUID, state: MessageState) -> Response:
    await moderate_message(page.session, await page.get_row(Message, message_id), state)
    return page.redirect_to("/moderation", _("Saved."))


def _select_messages_with_authors() -> Select[Message, User]:
    """The author of a row is None once they have been erased."""
    return select(Message, User).outerjoin(User, User.id == Message.author_id)
