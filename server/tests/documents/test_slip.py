from hashlib import sha256
from io import BytesIO

import pytest
from fontTools.fontBuilder import FontBuilder
from fontTools.pens.ttGlyphPen import TTGlyphPen
from pypdf import PdfReader
from pypdfium2 import PdfDocument

from heshu.documents.slip_content import SlipContent, SlipEntry
from heshu.documents.slip_pdf import render_slip
from tests.documents.helpers import PDF_CONTENT, create_routing, post_step_action, put_delegation
from tests.helpers import get_body


async def get_slip(client, document):
    return (await client.get(f"/documents/{document['id']}/slip")).content


def extract_page_texts(slip):
    """Return the text as PDFium, Android's PDF engine, reads it."""
    return [page.get_textpage().get_text_bounded() for page in PdfDocument(slip)]


def extract_text(slip):
    """Whitespace depends on wrapping and is removed."""
    return "".join("".join(extract_page_texts(slip)).split())


def write_single_glyph_font(font_path, character):
    pen = TTGlyphPen(None)
    pen.moveTo((0, 0))
    pen.lineTo((500, 800))
    pen.lineTo((1000, 0))
    pen.closePath()
    glyph_names = [".notdef", "triangle"]
    builder = FontBuilder(unitsPerEm=1000)
    builder.setupGlyphOrder(glyph_names)
    builder.setupCharacterMap({ord(character): "triangle"})
    builder.setupGlyf(dict.fromkeys(glyph_names, pen.glyph()))
    builder.setupHorizontalMetrics(dict.fromkeys(glyph_names, (1000, 0)))
    builder.setupHorizontalHeader(ascent=800, descent=-200)
    builder.setupNameTable({"familyName": "Extra", "styleName": "Regular"})
    builder.setupOS2(fsType=0)
    builder.setupPost()
    builder.save(font_path)


async def test_slip_shows_the_document_and_each_opinion(sender_client, recipient_clients):
    document = await create_routing(sender_client, recipient_clients, referenceNumber="溪政办〔2027〕3号")
    await post_step_action(recipient_clients[0], document["steps"][0], "approve", comment="已核，拟同意。")

    text = extract_text(await get_slip(sender_client, document))

    assert "标题关于春节值班的通知文号溪政办〔2027〕3号发起人林晓雯（综合办公室科长）" in text
    assert "周卫东（综合办公室主任）【同意】已核，拟同意。周卫东2027年1月11日" in text
    assert sha256(PDF_CONTENT).hexdigest() in text


async def test_slip_is_a4_with_an_embedded_font(sign_routing, sender_client):
    [page] = PdfReader(BytesIO(await get_slip(sender_client, sign_routing))).pages

    [font] = page["/Resources"]["/Font"].values()
    assert (round(page.mediabox.width), round(page.mediabox.height)) == (595, 842)
    assert "/FontFile3" in font["/DescendantFonts"][0]["/FontDescriptor"]


async def test_slip_names_the_delegate(sign_routing, sender_client, recipient_clients, create_client):
    delegate_client = await create_client(name="许明辉", title="干事")
    await put_delegation(recipient_clients[0], delegate_client)
    await post_step_action(delegate_client, sign_routing["steps"][0], "approve")

    assert "许明辉（综合办公室干事）代周卫东" in extract_text(await get_slip(sender_client, sign_routing))


@pytest.mark.parametrize(
    ("comment", "expected_text"),
    [
        pytest.param("刘䶮、王𠅤、李𬀩", "刘䶮、王𠅤、李𬀩", id="rare name characters"),
        pytest.param("𠮷田、陈𡛟、李𤋮", "𠮷田、陈𡛟、李𤋮", id="characters of the fallback fonts"),
        pytest.param("同\u200b意\ufe0f@林晓雯\u2005办理", "同意@林晓雯办理", id="invisible characters"),
        pytest.param("<b>同意</b>**{nb}**&amp;", "<b>同意</b>**{nb}**&amp;", id="markup"),
        pytest.param("同意👍", "同意[U+1F44D]", id="character without a glyph"),
    ],
)
async def test_no_character_of_a_comment_is_lost(sign_routing, recipient_clients, comment, expected_text):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve", comment=comment)

    assert expected_text in extract_text(await get_slip(recipient_clients[0], sign_routing))


async def test_extra_font_prints_a_character_that_the_bundled_fonts_lack(
    sender_client, create_client, settings, monkeypatch, tmp_path
):
    write_single_glyph_font(tmp_path / "ExtraB.ttf", "𪚥")
    monkeypatch.setattr(settings, "slip_extra_font", tmp_path / "ExtraB.ttf")
    document = await create_routing(sender_client, [await create_client(name="张𪚥")])

    assert "张𪚥" in extract_text(await get_slip(sender_client, document))


@pytest.mark.parametrize("phrase", ["请抓好落实", "阅\n", "𠮷阅\n"], ids=["long", "many lines", "mixed fonts"])
async def test_long_comments_continue_over_several_pages(sign_routing, sender_client, recipient_clients, phrase):
    for client, step in zip(recipient_clients, sign_routing["steps"], strict=True):
        await post_step_action(client, step, "approve", comment=phrase * 100)

    slip = await get_slip(sender_client, sign_routing)

    assert len(PdfDocument(slip)) > 1
    assert extract_text(slip).count(phrase[0]) == 300


async def test_long_agency_name_does_not_split_the_heading(sign_routing, sender_client, admin_client):
    agency_name = "积石山保安族东乡族撒拉族自治县人民政府"
    get_body(await admin_client.patch("/agency/settings", json={"name": agency_name}))

    [page_text] = extract_page_texts(await get_slip(sender_client, sign_routing))

    assert page_text.split()[:2] == [agency_name, "公文处理单"]


def test_no_page_starts_with_a_signature():
    entries = [SlipEntry("周卫东", comment="阅\n" * line_count, signature="签名") for line_count in range(1, 40)]
    content = SlipContent("公文处理单", values_by_label={"标题": "通知"}, entries=entries, footer="编号")

    page_texts = extract_page_texts(render_slip(content, extra_font_path=None))

    assert len(page_texts) > 1
    assert not any(text.startswith("签名") for text in page_texts)
