import pytest

pytest.register_assert_rewrite("tests.support")

from children.tests.support import pair_device, send_guardian_change  # noqa: E402
from tests.support import ApiClient, assert_success, create_child_profile, create_user  # noqa: E402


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
def guardian(owner):
    """A guardian in the family of `owner`."""
    user = create_user("Greta")
    user.join_family_of(owner)
    assert_success(send_guardian_change(owner, user.member_id))
    return user


@pytest.fixture
def child_id(owner):
    """A child profile in the family of `owner`."""
    return create_child_profile(owner)


@pytest.fixture
def child_device(owner, child_id):
    """A device that is signed in as `child_id`."""
    return pair_device(owner, child_id)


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
