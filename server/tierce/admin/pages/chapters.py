import re
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response
from markdown_it import MarkdownIt
from markupsafe import Markup
from sqlalchemy import func, select
from wtforms import BooleanField, Form, TextAreaField, validators

from tierce.admin import fields
from tierce.admin.context import FORM_METHODS, AdminPage, PageContext
from tierce.admin.listing import ListQuery, load_listing
from tierce.admin.security import create_upload_route
from tierce.book.schemas import fill_missing_language
from tierce.exercises.service import list_exercises
from tierce.files.cleanup import delete_unattached_files
from tierce.models import Chapter, StoredFile
from tierce.translation import mark_translatable as _

MAX_BODY_LENGTH = 100_000
MAX_FORM_BYTES = 4 * 1024 * 1024
BODY_HELP = _("Markdown. A line such as [example 1] places that example.")
EXAMPLE_PARAGRAPH_PATTERN = re.compile(r"<p>(\[example \d+\])</p>")

# Like the app, the preview shows neither HTML nor images.
markdown = MarkdownIt("js-default").disable("image")
router = APIRouter(prefix="/book", route_class=create_upload_route(MAX_FORM_BYTES))


class ChapterForm(Form):
    title_en = fields.create_text_field(_("Title in English"), is_required=False)
    body_en = TextAreaField(
        _("Text in English"),
        [validators.Length(max=MAX_BODY_LENGTH)],
        description=BODY_HELP,
        default="",
        render_kw={"rows": 12},
    )
    title_fr = fields.create_text_field(_("Title in French"), is_required=False)
    body_fr = TextAreaField(
        _("Text in French"),
        [validators.Length(max=MAX_BODY_LENGTH)],
        default="",
        render_kw={"rows": 12},
    )
    exercise_ids = fields.create_checkbox_list(_("Linked exercises"), coerce=str)
    is_published = BooleanField(_("Published"))


@router.get("")
async def list_chapters(page: AdminPage, parameters: ListQuery) -> Response:
    statement = select(Chapter).order_by(Chapter.order, Chapter.id)
    columns = [Chapter.title["en"].astext, Chapter.title["fr"].astext]
    listing = await load_listing(page.session, statement, parameters, columns)
    return page.render_template("chapters.html", listing=listing)


@router.api_route("/new", methods=FORM_METHODS)
async def create_chapter(page: AdminPage) -> Response:
    last_order = await page.session.scalar(select(func.max(Chapter.order))) or 0
    return await _process_chapter_form(
        page, Chapter(order=last_order + 1, title={}, body={}, exercise_ids=[])
    )


@router.api_route("/{chapter_id:uuid}", methods=FORM_METHODS)
async def edit_chapter(page: AdminPage, chapter_id: UUID) -> Response:
    return await _process_chapter_form(page, await page.get_row(Chapter, chapter_id))


@router.post("/{chapter_id:uuid}/move/{direction}")
async def move_chapter(
    page: AdminPage, chapter_id: UUID, direction: Literal["up", "down"]
) -> Response:
    chapter = await page.get_row(Chapter, chapter_id)
    chapters = list(await page.session.scalars(select(Chapter).order_by(Chapter.order, Chapter.id)))
    index = chapters.index(chapter)
    chapters.insert(max(0, index - 1) if direction == "up" else index + 1, chapters.pop(index))
    for order, item in enumerate(chapters, start=1):
        item.order = order
    return page.redirect_to("/book")


@router.api_route("/{chapter_id:uuid}/delete", methods=FORM_METHODS)
async def delete_chapter(page: AdminPage, chapter_id: UUID) -> Response:
    chapter = await page.get_row(Chapter, chapter_id)
    if not page.is_submitted:
        return render_deletion_question(page, chapter, _("Delete chapter"))
    await page.session.delete(chapter)
    await delete_unattached_files(
        page.session, page.settings.media_directory, StoredFile.id == chapter.video_id
    )
    return page.redirect_to("/book", _("Deleted."))


def render_deletion_question(page: PageContext, chapter: Chapter, action: str) -> Response:
    return page.render_template(
        "confirmation.html",
        action=action,
        subject=fill_missing_language(chapter.title)[page.language],
        message=_("It disappears from every phone. This cannot be undone."),
        back_path=f"/book/{chapter.id}",
    )


async def _process_chapter_form(page: PageContext, chapter: Chapter) -> Response:
    texts = {
        f"{name}_{language}": text
        for name, texts_by_language in (("title", chapter.title), ("body", chapter.body))
        for language, text in texts_by_language.items()
    }
    form = page.bind_form(
        ChapterForm, obj=chapter, is_published=chapter.published_at is not None, **texts
    )
    exercises = await list_exercises(page.session)
    form.exercise_ids.choices = [(item.id, item.title[page.language]) for item in exercises]
    if "preview" in (page.form_data or {}):
        previews = [
            (form.data[f"title_{language}"], _render_markdown(form.data[f"body_{language}"]))
            for language in ("en", "fr")
        ]
        return page.render_template("chapter.html", chapter=chapter, form=form, previews=previews)

    if page.is_submitted and form.validate():
        if form.title_en.data or form.title_fr.data:
            _apply_chapter_form(form, chapter)
            page.session.add(chapter)
            await page.session.flush()
            return page.redirect_to(f"/book/{chapter.id}", _("Saved."))
        form.title_en.errors = [_("Give the chapter a title in at least one language.")]
    return page.render_template("chapter.html", chapter=chapter, form=form)


def _apply_chapter_form(form: ChapterForm, chapter: Chapter) -> None:
    values = form.data
    chapter.title = {"en": values["title_en"], "fr": values["title_fr"]}
    # Browsers submit line breaks as CRLF.
    chapter.body = {
        language: values[f"body_{language}"].replace("\r\n", "\n") for language in ("en", "fr")
    }
    chapter.exercise_ids = values["exercise_ids"]
    chapter.published_at = (
        (chapter.published_at or datetime.now(UTC)) if values["is_published"] else None
    )


def _render_markdown(text: str) -> Markup:
    html = markdown.render(text)
    return Markup(EXAMPLE_PARAGRAPH_PATTERN.sub(r'<p class="example">\1</p>', html))
