import pytest

pytest.register_assert_rewrite("tests.support")

from tests.support import ApiClient, create_user  # noqa: E402


@pytest.fixture(autouse=True)
def temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def anonymous(db):
    return ApiClient()


@pytest.fixture
def newcomer(db):
    """A signed-in user without a family."""
    return create_user("Nia")


@pytest.fixture
def owner(db):
    user = create_user("Olivia")
    user.create_family("Reed")
    return user


@pytest.fixture
def member(owner):
    """A member of the family of `owner`."""
    user = create_user("Mateo")
    user.join_family_of(owner)
    return user


@pytest.fixture
def outsider(db):
    """The owner of another family."""
    user = create_user("Xavier")
    user.create_family("Stone")
    return user


@pytest.fixture
def book_id(owner):
    """A book that `owner` added."""
    return owner.create_book()
