from tests.authorization.entry import Entry

# fmt: off
ENTRIES = {
    "GET /account": Entry(
        lambda client, target: client.send("GET", "/account"),
        outsider=200, removed_member=200, member=200,
        guardian_for_child=200, own_child_device=200,
    ),
    "GET /sync": Entry(
        lambda client, target: client.send("GET", "/sync"),
        outsider=200, removed_member=403, member=200,
        guardian_for_child=200, own_child_device=200,
    ),
    "POST /family": Entry(
        lambda client, target: client.send("POST", "/family", {"name": "Other"}),
        outsider=409, removed_member=201, member=409,
        guardian_for_child=409, own_child_device=403, child_device=403,
    ),
    "DELETE /family": Entry(
        lambda client, target: client.send("DELETE", "/family"),
        outsider=204, removed_member=403, member=403,
        guardian_for_child=403, own_child_device=403,
    ),
    "POST /family/join": Entry(
        lambda client, target: client.send_join("000000"),
        outsider=409, removed_member=422, member=409,
        guardian_for_child=409, own_child_device=403, child_device=403,
    ),
    "POST /family/invite-code": Entry(
        lambda client, target: client.send("POST", "/family/invite-code"),
        outsider=204, removed_member=403, member=403,
        guardian_for_child=403, own_child_device=403,
    ),
    "PUT /family/owner": Entry(
        lambda client, target: client.send("PUT", "/family/owner", {"member_id": target.member_id}),
        outsider=404, removed_member=403, member=403,
        guardian_for_child=403, own_child_device=403,
    ),
    "POST /family/leave": Entry(
        lambda client, target: client.send("POST", "/family/leave"),
        outsider=409, removed_member=403, member=204, changes_own_membership=True,
        guardian_for_child=204, own_child_device=403, child_device=403,
    ),
    "PATCH /members/{member_id}": Entry(
        lambda client, target: client.send(
            "PATCH", f"/members/{target.member_id}", {"display_name": "Changed"}
        ),
        outsider=404, removed_member=403, member=403,
        guardian_for_child=204, own_child_device=204,
    ),
    "DELETE /members/{member_id}": Entry(
        lambda client, target: client.send("DELETE", f"/members/{target.member_id}"),
        outsider=404, removed_member=403, member=403,
        guardian_for_child=204, own_child_device=403,
    ),
}
# fmt: on
