import pytest
from pydantic import ValidationError

from tierce.config import Settings


@pytest.mark.parametrize("secret_key", ["changeme", "a" * 64, "changeme" * 8])
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY needs at least 32 random characters"):
        Settings(database_url="postgresql:///tierce", secret_key=secret_key)


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///tierce")
