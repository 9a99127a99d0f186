from http import HTTPStatus

from fastapi import APIRouter

from tierce.dependencies import ClientAddress, DatabaseSession
from tierce.diagnostics import service
from tierce.diagnostics.schemas import CrashReport

router = APIRouter(tags=["diagnostics"])


@router.post("/crash-reports", status_code=HTTPStatus.NO_CONTENT)
async def create_crash_report(
    body: CrashReport, session: DatabaseSession, client_address: ClientAddress
) -> None:
    """Takes no token, so that a report cannot be linked to an account."""
    await service.record_crash(session, body, client_address)
