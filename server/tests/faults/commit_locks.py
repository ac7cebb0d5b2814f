"""Suspends the server's transactions inside COMMIT, so that a fault hits at a known point.

A deferred trigger takes a shared advisory lock whose key is its table's OID. While a test holds
that lock exclusively, a transaction that has changed the table cannot finish its COMMIT.
"""

from contextlib import contextmanager

from psycopg import sql

from tests.faults.support import wait_until

CREATE_FUNCTION = """
    CREATE FUNCTION acquire_commit_lock() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_advisory_xact_lock_shared(TG_RELID::bigint);
        RETURN NULL;
    END $$
"""
CREATE_TRIGGER = sql.SQL("""
    CREATE CONSTRAINT TRIGGER acquire_commit_lock AFTER INSERT OR UPDATE ON {table}
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION acquire_commit_lock()
""")
COUNT_BLOCKED_TRANSACTIONS = "SELECT count(DISTINCT pid) FROM pg_locks WHERE NOT granted"


def create_commit_triggers(cluster, models):
    with cluster.connect() as connection:
        connection.execute(CREATE_FUNCTION)
        for model in models:
            connection.execute(CREATE_TRIGGER.format(table=sql.Identifier(model._meta.db_table)))


@contextmanager
def block_commits(cluster, model):
    """`model` must have been passed to `create_commit_triggers`."""
    # Closing the connection releases the lock.
    with cluster.connect() as connection:
        connection.execute("SELECT pg_advisory_lock(%s::regclass::bigint)", [model._meta.db_table])
        yield


def wait_until_blocked(cluster, transaction_count):
    """Count the transactions that wait for any lock, including a family's row lock."""
    with cluster.connect() as connection:

        def count_blocked_transactions():
            return connection.execute(COUNT_BLOCKED_TRANSACTIONS).fetchone()[0]

        wait_until(
            lambda: count_blocked_transactions() >= transaction_count,
            f"{transaction_count} blocked transactions",
        )
