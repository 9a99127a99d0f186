from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from tierce.errors import ErrorCode, ForbiddenError, NotFoundError
from tierce.models import Score, User
from tierce.scores.schemas import ScoreSave, ScoreVersionResponse
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_user_ids

REVISION_EPOCH = datetime(2025, 1, 1, tzinfo=UTC)


def select_visible_scores(viewer: Viewer) -> Select[Score]:
    return select(Score).where(Score.owner_id.in_(select_visible_user_ids(viewer)), ~Score.deleted)


@ViewerQuery
def _select_owner_scores(viewer: Viewer) -> Select[Score]:
    scores = select_visible_scores(viewer).where(Score.owner_id == bindparam("owner_id"))
    return scores.order_by(Score.updated_at.desc(), Score.id)


@ViewerQuery
def _select_score(viewer: Viewer) -> Select[Score]:
    scores = select_visible_scores(viewer).where(Score.id == bindparam("score_id"))
    return scores.options(undefer(Score.content))


async def list_scores(session: AsyncSession, viewer: User, owner_id: UUID) -> Sequence[Score]:
    return (await _select_owner_scores.execute(session, viewer, owner_id=owner_id)).scalars().all()


async def get_score(session: AsyncSession, viewer: User, score_id: UUID) -> Score:
    """Return a visible score with its content."""
    score = (await _select_score.execute(session, viewer, score_id=score_id)).scalar()
    if score is None:
        raise NotFoundError(f"score_id={score_id} does not exist")
    return score


async def get_score_version(
    session: AsyncSession, owner: User, score_id: UUID, device_id: UUID
) -> ScoreVersionResponse:
    score = await session.get(Score, score_id)
    if score is None or score.owner_id != owner.id:
        return ScoreVersionResponse(revision=0, is_deleted=False, last_save_id=None)
    return ScoreVersionResponse(
        revision=score.revision,
        is_deleted=score.deleted,
        last_save_id=find_last_save_id(score, device_id),
    )


async def save_score(
    session: AsyncSession, owner: User, score_id: UUID, save: ScoreSave
) -> tuple[Score, Score | None]:
    """Apply `save`; return the score and, after a divergence, the copy of the older version."""
    device_time = save.updated_at
    save = save.model_copy(update={"updated_at": min(device_time, datetime.now(UTC))})
    # A new score starts as a deleted row, so that concurrent first saves wait on one lock.
    await session.execute(
        insert(Score)
        .values(id=score_id, owner_id=owner.id, revision=0, deleted=True)
        .values(title="", content="", staves=save.staves, updated_at=save.updated_at)
        .on_conflict_do_nothing()
    )
    score = await session.get_one(Score, score_id, with_for_update=True)
    require_owner(score, owner)

    is_replay = find_last_save_id(score, save.device_id) == save.save_id
    is_superseded = score.device_id == save.device_id and device_time < score.updated_at
    if is_replay or is_superseded:
        return score, None
    score.last_save_ids = score.last_save_ids | {str(save.device_id): str(save.save_id)}

    if score.deleted or not has_diverged(score, save.base_revision, save.device_id):
        apply_save(score, save)
        return score, None
    return score, await resolve_conflict(session, score, save)


async def delete_score(
    session: AsyncSession, owner: User, score_id: UUID, base_revision: int, device_id: UUID
) -> None:
    """Delete a score, unless another device has edited it since `base_revision`."""
    score = await session.get(Score, score_id, with_for_update=True)
    if score is None:
        return
    require_owner(score, owner)
    if not has_diverged(score, base_revision, device_id):
        score.deleted = True
        score.title = score.content = ""


def require_owner(score: Score, user: User) -> None:
    if score.owner_id != user.id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"score_id={score.id} belongs to another user")


def find_last_save_id(score: Score, device_id: UUID) -> UUID | None:
    save_id = score.last_save_ids.get(str(device_id))
    return UUID(save_id) if save_id else None


def compute_next_revision(revision: int) -> int:
    """Follow the clock in seconds, so that a restored backup never reissues a revision."""
    return max(revision + 1, int((datetime.now(UTC) - REVISION_EPOCH).total_seconds()))


def has_diverged(score: Score, base_revision: int, device_id: UUID) -> bool:
    # A device that missed the response to its own save has an old base, but no divergence.
    return score.revision != base_revision and score.device_id != device_id


def apply_save(score: Score, save: ScoreSave) -> None:
    score.title = save.title
    score.content = save.content
    score.staves = save.staves
    score.updated_at = save.updated_at
    score.device_id = save.device_id
    score.revision = compute_next_revision(score.revision)
    score.deleted = False
    score.is_conflict_copy = False


async def resolve_conflict(session: AsyncSession, score: Score, save: ScoreSave) -> Score | None:
    """Keep the later version in `score`, and return a copy of the other unless they are equal."""
    await session.refresh(score, ["content"])
    if (score.title, score.content) == (save.title, save.content):
        apply_save(score, save)
        return None

    older = save if save.updated_at < score.updated_at else score
    conflict_copy = Score(
        owner_id=score.owner_id,
        title=older.title,
        content=older.content,
        staves=older.staves,
        updated_at=older.updated_at,
        is_conflict_copy=True,
    )
    session.add(conflict_copy)
    if older is score:
        apply_save(score, save)
    await session.flush()
    return conflict_copy
