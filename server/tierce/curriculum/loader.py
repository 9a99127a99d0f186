"""Installs the curriculum, which is product data, from the files beside this module."""

from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.curriculum.starter_book import install_starter_book
from tierce.exercises.schemas import ExerciseResponse
from tierce.models import Exercise

EXERCISES_DIRECTORY = Path(__file__).parent / "exercises"


def read_exercises() -> list[ExerciseResponse]:
    adapter = TypeAdapter(list[ExerciseResponse])
    paths = sorted(EXERCISES_DIRECTORY.glob("*.json"))
    return [exercise for path in paths for exercise in adapter.validate_json(path.read_bytes())]


async def install_curriculum(session: AsyncSession) -> None:
    await _install_exercises(session)
    await install_starter_book(session)


async def _install_exercises(session: AsyncSession) -> None:
    """Insert new exercises and update changed ones. Unchanged rows are not written."""
    for exercise in read_exercises():
        await session.merge(
            Exercise(
                id=exercise.id,
                family=exercise.family,
                level=exercise.level,
                title=exercise.title.model_dump(),
                instructions=exercise.instructions.model_dump(),
                prompt=exercise.prompt.model_dump(mode="json"),
                input_modes=exercise.input_modes,
            )
        )
