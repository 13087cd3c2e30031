import pytest
from hypothesis import given, strategies

from heshu.sms.text import count_utf16_units, split_segments


@pytest.mark.parametrize(("length", "expected_count"), [(1, 1), (70, 1), (71, 2), (134, 2), (135, 3), (500, 8)])
def test_segment_count_follows_the_carriers_limits(length, expected_count):
    assert len(split_segments("会" * length)) == expected_count


def test_surrogate_pair_at_a_boundary_moves_to_the_next_segment():
    segments = split_segments("会" * 66 + "𠮷" + "会" * 10)

    assert [count_utf16_units(segment) for segment in segments] == [66, 12]


@given(strategies.text(alphabet="会a𠮷", min_size=60, max_size=250))
def test_segments_join_to_the_text(text):
    assert "".join(split_segments(text)) == text
