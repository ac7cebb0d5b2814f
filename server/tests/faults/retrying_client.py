"""An `ApiClient` that uses real HTTP, and retries the failures that the app retries."""

import json
import time
from contextlib import closing
from dataclasses import dataclass
from http.client import HTTPConnection, HTTPException

from tests.faults.support import LOOPBACK_HOST, TIMEOUT_SECONDS
from tests.support import ApiClient, assert_success, generate_id

RETRY_DELAY_SECONDS = 0.2


@dataclass(frozen=True)
class Response:
    status_code: int
    content: bytes

    def json(self):
        return json.loads(self.content)


class RetryingClient(ApiClient):
    def __init__(self, server, access_token=None, member_id=None):
        super().__init__(access_token)
        self.server = server
        self.member_id = member_id
        # The network error or the response of each attempt that was retried.
        self.failures = []

    def send_binary(self, method, path, content, content_type="application/octet-stream"):
        """Repeat the identical request after a network error, a 429 or a 5xx."""
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self._send_once(method, path, content, content_type)
            except (OSError, HTTPException) as error:
                self.failures.append(error)
            else:
                if response.status_code != 429 and response.status_code < 500:
                    return response
                self.failures.append(response)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {TIMEOUT_SECONDS} s: {self.failures[-1]!r}")

    def sign_up(self):
        body = {
            "email": f"{generate_id()}@example.com",
            "password": "a long test passphrase",
            "display_name": "Olivia",
        }
        response = assert_success(self.send("POST", "/auth/signup", body))
        self.access_token = response.json()["access_token"]

    def copy_to_server(self, server):
        """Return a client of `server` that is signed in as the same member."""
        return RetryingClient(server, self.access_token, self.member_id)

    def _send_once(self, method, path, content, content_type):
        headers = {"Content-Type": content_type}
        if self.access_token:
            headers["Authorization"] = f"Bearer {self.access_token}"
        connection = HTTPConnection(LOOPBACK_HOST, self.server.port, timeout=TIMEOUT_SECONDS)
        with closing(connection):
            connection.request(method, path, content, headers)
            response = connection.getresponse()
            return Response(response.status, response.read())
