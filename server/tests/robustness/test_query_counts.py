import pytest
from sqlalchemy import Engine, event
from sqlalchemy.orm import Session

from dev.benchmark.routes import build_read_requests
from dev.benchmark.school import generate_school
from tests.robustness.sizes import build_school_size


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(execution):
        # The chat listener, whose session is bound to a connection, queries at any time.
        if isinstance(execution.session.bind, Engine):
            statements.append(execution.statement)

    event.listen(Session, "do_orm_execute", record_statement)
    yield statements
    event.remove(Session, "do_orm_execute", record_statement)


@pytest.fixture
def count_queries_by_route(client, executed_statements, factory, session_factory, settings):
    async def count_queries(row_count):
        await factory.delete_all_rows()
        async with session_factory.begin() as session:
            school = await generate_school(session, settings, build_school_size(row_count))
            requests = await build_read_requests(session, school, school.students[0])
        query_counts = {}
        for name, request in requests.items():
            executed_statements.clear()
            (await client.get(request.url, headers=request.headers)).raise_for_status()
            query_counts[name] = len(executed_statements)
        assert all(query_counts.values())
        return query_counts

    return count_queries


async def test_query_counts_do_not_grow_with_rows(count_queries_by_route):
    assert await count_queries_by_route(row_count=5) == await count_queries_by_route(row_count=2)
