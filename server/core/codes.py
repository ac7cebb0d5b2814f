"""Short codes that a person reads and types."""

from django.utils.crypto import get_random_string, salted_hmac

# Excludes 0, O, 1 and I, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
ONE_TIME_CODE_LENGTH = 8


def generate_one_time_code() -> str:
    return get_random_string(ONE_TIME_CODE_LENGTH, CODE_ALPHABET)


def hash_one_time_code(code: str) -> str:
    """The hash is keyed with `SECRET_KEY`, because 40 bits could be searched offline."""
    return salted_hmac("one_time_code", code, algorithm="sha256").hexdigest()
