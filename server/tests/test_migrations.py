from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tierce.models import Base


def list_schema_differences(session):
    return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)


async def test_migrations_produce_the_schema_of_the_models(session_factory):
    async with session_factory() as session:
        differences = await session.run_sync(list_schema_differences)

    assert differences == []
