import pytest

from heshu.audit.models import AuditAction, AuditEvent
from tests.personnel.roster.helpers import import_lines, list_names, preview_lines


def build_lines(names, department_name="县水利局"):
    """Each letter of `names` is a person, whose number is derived from the letter."""
    return [f"{name},{19900003000 + ord(name)},{department_name}" for name in names]


@pytest.fixture(autouse=True)
async def import_members(isolate_test, admin_client):
    await import_lines(admin_client, *build_lines("ABC"), *build_lines("T", "县民政局"))


@pytest.mark.parametrize(
    ("listed_names", "expected_names"),
    [
        pytest.param("CNAB", "CNAB", id="a complete list sets the order"),
        pytest.param("N", "ABCN", id="a lone newcomer comes last"),
        pytest.param("NA", "NABC", id="a newcomer precedes the next listed member"),
        pytest.param("CA", "CBA", id="an unlisted member keeps their position"),
        pytest.param("ATBC", "ATBC", id="a transferred person takes their row's position"),
    ],
)
async def test_row_order_is_rank_order(admin_client, listed_names, expected_names):
    await import_lines(admin_client, *build_lines(listed_names))

    assert await list_names(admin_client, "县水利局") == list(expected_names)


async def test_preview_names_a_reordered_department(admin_client):
    preview = await preview_lines(admin_client, *build_lines("BAC"))

    assert preview["reorderedDepartmentPaths"] == [["县水利局"]]


async def test_reordering_is_audited(admin_client, fetch_rows):
    await import_lines(admin_client, *build_lines("BAC"))

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.PEOPLE_REORDERED)
    assert (event.before, event.after) == ({"order": ["A", "B", "C"]}, {"order": ["B", "A", "C"]})
