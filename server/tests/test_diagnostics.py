import pytest
from sqlalchemy import select

from tierce.models import CrashGroup

FRAME = {"functionName": "layoutScore", "line": 1, "column": 52_310}
REPORT = {"appVersion": "1.0.0", "platform": "ios", "errorType": "TypeError", "frames": [FRAME]}


async def post_report(client, **overrides):
    return await client.post("/crash-reports", json=REPORT | overrides)


async def test_reports_are_grouped_by_stack(client, session_factory):
    await post_report(client)
    await post_report(client)
    await post_report(client, frames=[])

    async with session_factory() as session:
        assert sorted(await session.scalars(select(CrashGroup.report_count))) == [1, 2]


@pytest.mark.parametrize(
    "overrides",
    [
        {"errorType": "Error: my chorale"},
        {"frames": [FRAME | {"functionName": "lea@example.org"}]},
        {"frames": [FRAME] * 51},
    ],
)
async def test_free_text_or_a_long_stack_is_refused(client, overrides):
    assert (await post_report(client, **overrides)).json()["code"] == "invalidRequest"


async def test_oversized_body_is_refused(client):
    assert (await post_report(client, padding="x" * 300_000)).status_code == 413


async def test_address_is_limited_to_30_reports_an_hour(client):
    statuses = [(await post_report(client)).status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]
