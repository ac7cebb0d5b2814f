"""Account requests for an `ApiClient`."""

from accounts.models import Account
from tests.support import ApiClient, assert_success

PASSWORD = "a password for tests"
NEW_PASSWORD = "another password for tests"


def set_password(client):
    """Give the account of `client` the password `PASSWORD`, and return its e-mail address."""
    account = Account.objects.get(id=client.send("GET", "/account").json()["id"])
    account.set_password(PASSWORD)
    account.save()
    return account.email


def send_sign_in(email, **fields):
    return ApiClient().send("POST", "/auth/signin", {"email": email, "password": PASSWORD} | fields)


def sign_in_device(email, **fields):
    return ApiClient(assert_success(send_sign_in(email, **fields)).json()["access_token"])


def send_password_change(client, **fields):
    body = {"current_password": PASSWORD, "new_password": NEW_PASSWORD}
    return client.send("PUT", "/account/password", body | fields)


def send_account_deletion(client, password=PASSWORD):
    return client.send("POST", "/account/deletion", {"password": password})


def list_sessions(client):
    return assert_success(client.send("GET", "/account/sessions")).json()["sessions"]
