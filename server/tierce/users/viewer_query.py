"""Statements that depend on who is asking, built once per role.

Building a SQLAlchemy statement takes longer than running most of ours, so a frequent read builds
its statement once, with bind parameters.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Generic, TypeVarTuple

from sqlalchemy import Result, Select, Uuid, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.models import Role, User

Columns = TypeVarTuple("Columns")


@dataclass(frozen=True)
class ViewerParameter:
    """Any user of `role`. `ViewerQuery.execute` binds the id."""

    role: Role
    id = bindparam("viewer_id", type_=Uuid())


Viewer = User | ViewerParameter


class ViewerQuery(Generic[*Columns]):
    """Decorates a function that builds a statement from a viewer's `id` and `role`."""

    def __init__(self, build_statement: Callable[[Viewer], Select[*Columns]]) -> None:
        self._get_statement = cache(lambda role: build_statement(ViewerParameter(role)))

    async def execute(
        self, session: AsyncSession, viewer: User, **parameters: object
    ) -> Result[*Columns]:
        statement = self._get_statement(viewer.role)
        return await session.execute(statement, parameters | {"viewer_id": viewer.id})
