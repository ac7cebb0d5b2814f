import pytest

from dictionary.services import load_dictionary


@pytest.fixture(scope="session")
def loaded_dictionary(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        load_dictionary(report_progress=print)
