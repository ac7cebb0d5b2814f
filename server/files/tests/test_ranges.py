import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from files.ranges import ByteRange, UnsatisfiableRangeError, parse_range_header

offsets = st.integers(0, 200)
sizes = st.integers(1, 100)


def select_offsets(header, size_bytes):
    try:
        byte_range = parse_range_header(header, size_bytes=size_bytes)
    except UnsatisfiableRangeError:
        return range(0)
    return range(byte_range.first_offset, byte_range.last_offset + 1)


@settings(derandomize=True)
@given(first=offsets, extra_bytes=offsets, size_bytes=sizes)
def test_a_closed_range_selects_the_same_bytes_as_a_slice(first, extra_bytes, size_bytes):
    last = first + extra_bytes
    assert (
        select_offsets(f"bytes={first}-{last}", size_bytes) == range(size_bytes)[first : last + 1]
    )


@settings(derandomize=True)
@given(first=offsets, size_bytes=sizes)
def test_an_open_range_selects_the_rest(first, size_bytes):
    assert select_offsets(f"bytes={first}-", size_bytes) == range(size_bytes)[first:]


@settings(derandomize=True)
@given(suffix_bytes=st.integers(1, 200), size_bytes=sizes)
def test_a_suffix_range_selects_the_end(suffix_bytes, size_bytes):
    assert select_offsets(f"bytes=-{suffix_bytes}", size_bytes) == range(size_bytes)[-suffix_bytes:]


@settings(derandomize=True, max_examples=500)
@given(specifier=st.text("0123456789-, x²", max_size=8), size_bytes=sizes)
def test_no_header_selects_bytes_outside_the_file(specifier, size_bytes):
    try:
        byte_range = parse_range_header(f"bytes={specifier}", size_bytes=size_bytes)
    except UnsatisfiableRangeError:
        return
    assert byte_range is None or 0 <= byte_range.first_offset <= byte_range.last_offset < size_bytes


def test_the_unit_is_case_insensitive():
    assert parse_range_header("Bytes=1-2", size_bytes=10) == ByteRange(1, 2)


def test_an_empty_suffix_is_unsatisfiable():
    with pytest.raises(UnsatisfiableRangeError):
        parse_range_header("bytes=-0", size_bytes=10)


@pytest.mark.parametrize(
    "header",
    ["", "bytes=-", "bytes=5-4", "bytes=0-1,4-5", "pages=1-2", f"bytes={'9' * 5_000}-"],
    ids=lambda header: header[:20],
)
def test_an_unusable_header_is_ignored(header):
    assert parse_range_header(header, size_bytes=10) is None
