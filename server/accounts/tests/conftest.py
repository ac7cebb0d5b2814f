import pytest

from accounts.tests.support import set_password


@pytest.fixture
def email(newcomer):
    """The address of `newcomer`, who has the password `PASSWORD`."""
    return set_password(newcomer)
