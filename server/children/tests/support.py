"""Guardian and pairing requests for an `ApiClient`."""

from tests.support import ApiClient, assert_success, generate_id


def send_child_create(client, **fields):
    return client.send("POST", "/children", {"id": generate_id(), "display_name": "Pip"} | fields)


def send_guardian_change(client, member_id, is_guardian=True):
    return client.send("PUT", f"/members/{member_id}/guardian", {"is_guardian": is_guardian})


def send_pair(code, **extra):
    return ApiClient().send("POST", "/auth/pair", {"code": code, "device_name": "Tablet"}, **extra)


def create_pairing_code(guardian, child_id):
    return assert_success(guardian.send("POST", f"/children/{child_id}/pairing-code")).json()[
        "code"
    ]


def pair_device(guardian, child_id):
    result = assert_success(send_pair(create_pairing_code(guardian, child_id))).json()
    device = ApiClient(result["access_token"])
    device.member_id = result["account"]["member_id"]
    return device


def list_devices(guardian, child_id):
    return assert_success(guardian.send("GET", f"/children/{child_id}/devices")).json()["devices"]
