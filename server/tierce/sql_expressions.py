"""SQL expressions that several features use."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    func,
)
from sqlalchemy.orm import Bundle

from tierce.models.base import get_current_time

AnySelect = Select[*tuple[Any, ...]]
RowProcessor = Callable[[Any], Any]

# Evaluated at each execution, so a statement that is built once can contain it.
CURRENT_TIME: BindParameter[datetime] = bindparam(
    "current_time", callable_=get_current_time, type_=DateTime(timezone=True)
)


def is_in_subquery(column: SQLColumnExpression[Any], subquery: Select[Any]) -> ColumnElement[bool]:
    """Like `IN`, but PostgreSQL uses the index on `column` inside an OR or a UNION too."""
    return column == any_(func.array(subquery.scalar_subquery()))


class NestedColumns(Bundle[dict[str, Any] | None]):
    """Selects columns as one dict, or as None if the first is NULL after an outer join."""

    def create_row_processor(
        self, query: object, procs: Sequence[RowProcessor], labels: Sequence[str]
    ) -> RowProcessor:
        def build_dict(row: Any) -> dict[str, Any] | None:
            if procs[0](row) is None:
                return None
            return {label: read_value(row) for label, read_value in zip(labels, procs, strict=True)}

        return build_dict
