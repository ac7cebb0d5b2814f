from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

TIMEOUT_SECONDS = 60


def run_in_threads(functions):
    """Start `functions` together, each on its own database connection; return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait(TIMEOUT_SECONDS)
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, timeout=TIMEOUT_SECONDS))
