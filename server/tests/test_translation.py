import re

from babel.messages.extract import extract_from_dir

from tierce.translation import FRENCH_CATALOG_PATH, load_french_messages

EXTRACTORS = [("**.py", "python"), ("**.html", "jinja2")]


def find_placeholders(message):
    return set(re.findall(r"\{\w+\}", message))


def test_french_catalog_has_exactly_the_messages_of_the_source():
    entries = extract_from_dir(FRENCH_CATALOG_PATH.parents[1], EXTRACTORS, keywords={"_": None})

    assert set(load_french_messages()) == {message for _, _, message, *_ in entries}


def test_translations_keep_their_placeholders():
    for message, translation in load_french_messages().items():
        assert find_placeholders(translation) == find_placeholders(message)
