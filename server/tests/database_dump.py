from sqlalchemy import select

from tierce.database import open_transaction
from tierce.models import Base


async def dump_tables(database_url):
    """Return every row of every table, by table name."""
    async with open_transaction(database_url) as session:
        return {
            table.name: (await session.execute(select(table).order_by(*table.primary_key))).all()
            for table in Base.metadata.sorted_tables
        }
