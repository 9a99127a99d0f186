from fastapi import APIRouter, Response
from sqlalchemy import select

from tierce.admin.context import AdminPage
from tierce.admin.listing import ListQuery, load_listing
from tierce.models import CrashGroup

router = APIRouter()


@router.get("/crashes")
async def list_crashes(page: AdminPage, parameters: ListQuery) -> Response:
    statement = select(CrashGroup).order_by(
        CrashGroup.last_seen_on.desc(), CrashGroup.report_count.desc(), CrashGroup.fingerprint
    )
    columns = [
        CrashGroup.error_type,
        CrashGroup.platform,
        CrashGroup.app_version,
        CrashGroup.frames,
    ]
    listing = await load_listing(page.session, statement, parameters, columns)
    return page.render_template("crashes.html", listing=listing)
