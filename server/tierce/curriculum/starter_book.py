"""The starter book: `book/chapters.json`, and one Markdown file per chapter and language."""

from datetime import UTC, datetime
from pathlib import Path
from typing import get_args

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.book.schemas import ExampleNotation
from tierce.models import Chapter, ChapterExample, InstalledStarterChapter
from tierce.schemas import ApiModel, Language, LocalizedText

BOOK_DIRECTORY = Path(__file__).parent / "book"


class StarterExample(ApiModel):
    caption: LocalizedText
    notation: ExampleNotation


class StarterChapter(ApiModel):
    key: str
    title: LocalizedText
    exercise_ids: list[str]
    rule_ids: list[str]
    examples: list[StarterExample]


def read_starter_chapters() -> list[StarterChapter]:
    content = (BOOK_DIRECTORY / "chapters.json").read_bytes()
    return TypeAdapter(list[StarterChapter]).validate_json(content)


async def install_starter_book(session: AsyncSession) -> None:
    """Append the chapters never installed before. An installed one belongs to the school."""
    installed_keys = set(await session.scalars(select(InstalledStarterChapter.key)))
    last_order = await session.scalar(select(func.max(Chapter.order))) or 0
    starters = [starter for starter in read_starter_chapters() if starter.key not in installed_keys]
    for order, starter in enumerate(starters, start=last_order + 1):
        session.add_all([InstalledStarterChapter(key=starter.key), _build_chapter(starter, order)])


def _build_chapter(starter: StarterChapter, order: int) -> Chapter:
    return Chapter(
        order=order,
        title=starter.title.model_dump(),
        body={
            language: (BOOK_DIRECTORY / language / f"{starter.key}.md").read_text(encoding="utf-8")
            for language in get_args(Language)
        },
        exercise_ids=starter.exercise_ids,
        rule_ids=starter.rule_ids,
        published_at=datetime.now(UTC),
        examples=[
            ChapterExample(number=number, **example.model_dump())
            for number, example in enumerate(starter.examples, start=1)
        ],
    )
