class Replica:
    """The rows that a device holds, updated from `GET /sync` one page at a time."""

    def __init__(self, client):
        self.client = client
        self.cursor = ""
        self.rows = {}

    def pull_page(self):
        """Apply one page and return its `has_more`."""
        page = self.client.get_page(self.cursor)
        if page["is_reset"]:
            self.rows = {}
        for table, rows in page["rows"].items():
            self.rows |= {(table, row["id"]): row for row in rows}
        for tombstone in page["tombstones"]:
            self.rows.pop((tombstone["table"], tombstone["id"]), None)
        self.cursor = page["cursor"]
        return page["has_more"]

    def pull_all_pages(self):
        while self.pull_page():
            pass
        return self.rows

    def list_ids(self, table):
        return [row_id for row_table, row_id in self.rows if row_table == table]
