from hypothesis import given
from hypothesis import strategies as st

from heshu.personnel.roster.cells import is_valid_phone, normalize_phone_cell

FULL_WIDTH_DIGITS = str.maketrans("0123456789+", "０１２３４５６７８９＋")

phones = st.integers(10_000_000_000, 19_999_999_999).map(str)


@given(
    phone=phones,
    prefix=st.sampled_from(["", "+86", "+86 ", "86-", "0086 ", "(+86)", "'", "\u202d"]),
    separator=st.sampled_from(["", " ", "-", ".", "\u3000", "\xa0", "—"]),
    is_full_width=st.booleans(),
)
def test_typed_number_normalizes_to_its_digits(phone, prefix, separator, is_full_width):
    text = prefix + separator.join([phone[:3], phone[3:7], phone[7:]])

    assert normalize_phone_cell(text.translate(FULL_WIDTH_DIGITS) if is_full_width else text) == phone


@given(phone=phones, template=st.sampled_from(["{:.1f}", "{:,}", "{:,.2f}", "{},00", "{:.10E}", '="{}"']))
def test_spreadsheet_number_normalizes_to_its_digits(phone, template):
    assert normalize_phone_cell(template.format(int(phone))) == phone


@given(phone=phones, precision=st.integers(0, 9))
def test_rounded_scientific_notation_is_never_a_valid_number(phone, precision):
    assert not is_valid_phone(normalize_phone_cell(f"{int(phone):.{precision}E}"))


@given(st.text("0123456789+-.,E =\"'", max_size=20))
def test_normalization_is_idempotent(text):
    assert normalize_phone_cell(normalize_phone_cell(text)) == normalize_phone_cell(text)
