"""Search and pagination."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal_column
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.schemas import StorableText
from tierce.sql_expressions import AnySelect

PAGE_SIZE = 50
COMBINING_MARKS_PATTERN = "[\u0300-\u036f]"


class ListParameters(BaseModel):
    search: Annotated[StorableText, Field(max_length=200)] = ""
    page: Annotated[int, Field(ge=1, le=1_000_000)] = 1


ListQuery = Annotated[ListParameters, Query()]


@dataclass(frozen=True)
class Listing:
    rows: Sequence[Any]
    parameters: ListParameters
    has_next_page: bool


async def load_listing(
    session: AsyncSession,
    statement: AnySelect,
    parameters: ListParameters,
    searched_columns: Sequence[SQLColumnExpression[Any]],
) -> Listing:
    """Return one page of the rows whose `searched_columns` hold every word of the search."""
    searched_text = _fold_expression(func.concat_ws(" ", *searched_columns))
    conditions = [
        func.strpos(searched_text, _fold_expression(word)) > 0 for word in parameters.search.split()
    ]
    offset = (parameters.page - 1) * PAGE_SIZE
    result = await session.execute(statement.where(*conditions).offset(offset).limit(PAGE_SIZE + 1))
    rows = result.all()
    return Listing(rows[:PAGE_SIZE], parameters, has_next_page=len(rows) > PAGE_SIZE)


def _fold_expression(text: ColumnElement[str] | str) -> ColumnElement[str]:
    """Remove case and accents, without needing the `unaccent` extension."""
    decomposed_text = func.normalize(text, literal_column("NFD"))
    return func.lower(func.regexp_replace(decomposed_text, COMBINING_MARKS_PATTERN, "", "g"))
