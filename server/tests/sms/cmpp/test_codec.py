from contextlib import suppress

import pytest
from hypothesis import given, strategies

from dev import fake_cmpp_gateway_codec as gateway_codec
from heshu.sms.cmpp import codec
from heshu.sms.cmpp.codec import Command, Delivery, MalformedPacketError, Packet, PartReport, Reply
from heshu.sms.cmpp.content import decode_content, encode_parts
from heshu.sms.cmpp.settings import CmppSettings
from heshu.sms.text import split_segments
from tests.sms.helpers import LONG_BODY, PHONE

SIGNATURE = "【合署】"

versions = strategies.sampled_from(["2.0", "3.0"])
message_ids = strategies.integers(0, 2**64 - 1)
characters = strategies.characters(codec="utf-8", exclude_characters="\0")
# Drawing the length first reaches several parts as often as one.
bodies = strategies.integers(1, 240).flatmap(
    lambda length: strategies.text(characters, min_size=length, max_size=length)
)


def create_settings(version):
    return CmppSettings(
        host="127.0.0.1", version=version, account="900001", secret="888888", access_number="1069", service_id="OA"
    )


def get_packet_size(body):
    return len(codec.encode_packet(Packet(Command.SUBMIT, 1, body)))


def split_parts(body, signature_mode="sender"):
    return encode_parts(SIGNATURE + body, reference=9, signature_mode=signature_mode)


@pytest.mark.parametrize(("version", "version_byte"), [("2.0", "20"), ("3.0", "30")])
def test_connect_matches_the_reference_login(version, version_byte):
    body = codec.encode_connect(create_settings(version), "0109113005")

    assert codec.encode_packet(Packet(Command.CONNECT, 1, body)) == bytes.fromhex(
        f"00000027 00000001 00000001 393030303031 08474b1f4f7d631729c1c66bb4417cae {version_byte} 0680eead"
    )


@pytest.mark.parametrize(("version", "expected_size"), [("2.0", 30), ("3.0", 33)])
def test_connect_response_authenticates_the_gateway(version, expected_size):
    settings = create_settings(version)
    login = codec.encode_connect(settings, "0109113005")
    body = gateway_codec.encode_connect_response(version, login, secret="888888", response_secret="888888")

    assert get_packet_size(body) == expected_size
    assert codec.decode_connect_response(settings, "0109113005", body) == codec.LoginResult(0, True)


@pytest.mark.parametrize(("version", "expected_sizes"), [("2.0", [299, 191]), ("3.0", [335, 227])])
def test_80_characters_become_two_submits_of_the_standard_sizes(version, expected_sizes):
    submits = [codec.encode_submit(create_settings(version), PHONE, part) for part in split_parts(LONG_BODY)]

    assert [get_packet_size(submit) for submit in submits] == expected_sizes


@pytest.mark.parametrize(("version", "terminal_width", "reserved_width"), [("2.0", 21, 8), ("3.0", 32 + 1, 20)])
def test_submit_has_every_field_of_the_standard(version, terminal_width, reserved_width):
    expected_fields = {
        "Msg_Id": bytes(8),
        "Pk_total, Pk_number, Registered_Delivery, Msg_level": bytes([1, 1, 1, 0]),
        "Service_Id": b"OA".ljust(10, b"\0"),
        "Fee_UserType": bytes([2]),
        "Fee_terminal_Id, Fee_terminal_type": bytes(terminal_width),
        "TP_pId, TP_udhi, Msg_Fmt": bytes([0, 0, 8]),
        "Msg_src": b"900001",
        "FeeType, FeeCode": b"01000000",
        "ValId_Time, At_Time": bytes(34),
        "Src_Id": b"1069".ljust(21, b"\0"),
        "DestUsr_tl": bytes([1]),
        "Dest_terminal_Id, Dest_terminal_type": PHONE.encode().ljust(terminal_width, b"\0"),
        "Msg_Length, Msg_Content": bytes.fromhex("0a 3010 5408 7f72 3011 4f1a"),
        "Reserve or LinkID": bytes(reserved_width),
    }

    submit = codec.encode_submit(create_settings(version), PHONE, split_parts("会")[0])

    assert submit == b"".join(expected_fields.values())


@pytest.mark.parametrize(("version", "expected_size"), [("2.0", 21), ("3.0", 24)])
def test_deliver_response_has_the_standard_size(version, expected_size):
    assert get_packet_size(codec.encode_result(version, 1, 0)) == expected_size


@pytest.mark.parametrize(("version", "expected_size"), [("2.0", 85), ("3.0", 109)])
def test_fake_deliver_has_the_standard_size(version, expected_size):
    assert get_packet_size(gateway_codec.encode_deliver(version, b"", message_id=1, phone=PHONE)) == expected_size


def test_parts_share_a_reference_and_are_numbered_from_one():
    assert [part.content[:6].hex() for part in split_parts(LONG_BODY)] == ["050003090201", "050003090202"]


@given(versions, bodies)
def test_submits_carry_exactly_the_billed_segments(version, body):
    submits = [codec.encode_submit(create_settings(version), PHONE, part) for part in split_parts(body)]

    assert [gateway_codec.decode_submit(version, submit).text for submit in submits] == split_segments(SIGNATURE + body)


@given(bodies)
def test_no_part_exceeds_140_bytes(body):
    assert max(len(part.content) for part in split_parts(body)) <= 140


@given(bodies, strategies.sampled_from(["gateway_prefix", "gateway_suffix"]))
def test_parts_omit_a_signature_that_the_gateway_adds(body, signature_mode):
    submits = [codec.encode_submit(create_settings("3.0"), PHONE, part) for part in split_parts(body, signature_mode)]

    assert "".join(gateway_codec.decode_submit("3.0", submit).text for submit in submits) == body


@pytest.mark.parametrize(
    ("signature_mode", "body_length", "expected_lengths"),
    [("gateway_prefix", 76, [63, 13]), ("gateway_suffix", 76, [67, 9]), ("gateway_suffix", 132, [67, 65, 0])],
)
def test_parts_leave_room_for_a_signature_that_the_gateway_adds(signature_mode, body_length, expected_lengths):
    parts = split_parts("会" * body_length, signature_mode)

    assert [len(part.content[6:]) // 2 for part in parts] == expected_lengths


@given(versions, message_ids, strategies.text(characters, max_size=35))
def test_reply_is_decoded(version, message_id, text):
    body = gateway_codec.encode_deliver(version, text.encode("utf-16-be"), message_id=message_id, phone=PHONE)

    assert codec.decode_deliver(version, body) == Delivery(message_id, Reply(PHONE, text))


@given(versions, versions, message_ids)
def test_report_of_either_layout_is_decoded_on_either_version(version, report_version, message_id):
    content = gateway_codec.encode_report(report_version, message_id=message_id, state="MK:0001")
    body = gateway_codec.encode_deliver(version, content, message_id=1, phone=PHONE, is_report=True)

    assert len(content) == {"2.0": 60, "3.0": 71}[report_version]
    assert codec.decode_deliver(version, body).content == PartReport(message_id, "MK:0001")


def test_deliver_without_its_reserved_field_is_decoded():
    body = gateway_codec.encode_deliver("3.0", b"1", message_id=1, phone=PHONE, content_format=0)

    assert codec.decode_deliver("3.0", body[:-20]).content == Reply(PHONE, "1")


@pytest.mark.parametrize(
    ("content", "content_format", "expected_text"),
    [(b"1\0\0", 0, "1"), ("请假".encode("gb18030"), 15, "请假"), (b"\x001\xd8", 8, "1\ufffd")],
)
def test_reply_content_is_decoded_by_its_format(content, content_format, expected_text):
    assert decode_content(content, content_format=content_format, has_header=False) == expected_text


@pytest.mark.parametrize("header", ["050003090302", "06080401090302"])
def test_part_of_a_long_reply_is_labelled(header):
    assert decode_content(bytes.fromhex(header + "0031"), content_format=8, has_header=True) == "(2/3) 1"


@pytest.mark.parametrize("total_length", [0, 11, 4097, 2**32 - 1])
def test_packet_length_out_of_range_is_malformed(total_length):
    with pytest.raises(MalformedPacketError):
        codec.decode_header(total_length.to_bytes(4) + bytes(8))


@given(strategies.integers(0, 78))
def test_deliver_truncated_before_the_end_of_its_content_is_malformed(length):
    body = gateway_codec.encode_deliver("3.0", b"\x001", message_id=1, phone=PHONE)

    with pytest.raises(MalformedPacketError):
        codec.decode_deliver("3.0", body[:length])


@given(versions, strategies.binary(min_size=330, max_size=400))
def test_arbitrary_deliver_is_malformed_or_decodes_to_storable_text(version, body):
    with suppress(MalformedPacketError):
        content = codec.decode_deliver(version, body).content
        text = content.state if isinstance(content, PartReport) else content.phone + content.text
        assert b"\0" not in text.encode()
