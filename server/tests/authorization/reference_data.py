"""The catalog and the dictionary, which belong to no family."""

from tests.authorization.entry import Entry, describe_family_only

ENTRIES = {
    "GET /catalog/search": Entry(
        lambda client, target: client.send("GET", "/catalog/search?query=matilda"),
        outsider=200,
        removed_member=403,
        member=200,
        guardian_for_child=200,
        own_child_device=200,
    ),
    # The catalog is empty in this test.
    "GET /catalog/isbn/{isbn}": Entry(
        lambda client, target: client.send("GET", "/catalog/isbn/9780142410370"),
        outsider=404,
        removed_member=403,
        member=404,
        guardian_for_child=404,
        own_child_device=404,
    ),
    "POST /dictionary/lookup": Entry(
        lambda client, target: client.send("POST", "/dictionary/lookup", {"forms": ["mole"]}),
        outsider=200,
        removed_member=200,
        member=200,
        guardian_for_child=200,
        own_child_device=200,
    ),
    "GET /files/{file_id}/dictionary": describe_family_only(
        lambda client, target: client.send("GET", f"/files/{target.epub_file_id}/dictionary")
    ),
}
