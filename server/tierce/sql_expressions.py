"""SQL expressions that several features use."""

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

from tierce.models.base import get_current_time

# Evaluated at each execution, so a statement that is built once can contain it.
CURRENT_TIME: BindParameter[datetime] = bindparam(
    "current_time", callable_=get_current_time, type_=DateTime(timezone=True)
)


def is_in_subquery(column: SQLColumnExpression[Any], subquery: Select[Any]) -> ColumnElement[bool]:
    """Like `IN`, but PostgreSQL uses the index on `column` inside an OR or a UNION too."""
    return column == any_(func.array(subquery.scalar_subquery()))
