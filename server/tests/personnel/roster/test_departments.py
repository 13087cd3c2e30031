from heshu.audit.models import AuditEvent
from tests.directory.helpers import list_department_names
from tests.personnel.roster.helpers import import_lines, preview_line, preview_lines

SAME_SECTION_NAME_LINES = ["江海涛,19900003001,县水利局/办公室", "司马玥,19900003003,县民政局/办公室"]


async def test_preview_lists_only_the_new_departments_of_valid_rows(admin_client):
    preview = await preview_lines(
        admin_client, "方圆,19900003002,综合办公室/文电科", "司马玥,19900003003,县民政局/救助股", "江海涛,123,县水利局"
    )

    assert preview["newDepartmentPaths"] == [["综合办公室", "文电科"], ["县民政局"], ["县民政局", "救助股"]]


async def test_new_departments_follow_their_siblings_in_file_order(admin_client):
    await import_lines(
        admin_client, "江海涛,19900003001,县水利局", "司马玥,19900003003,县民政局", "方圆,19900003002,县水利局/河道股"
    )

    assert await list_department_names(admin_client) == ["综合办公室", "县水利局", "河道股", "县民政局"]


async def test_new_sub_department_is_audited_with_its_new_parent(admin_client, fetch_rows):
    await import_lines(admin_client, "司马玥,19900003003,县民政局/救助股")

    [event] = await fetch_rows(AuditEvent, AuditEvent.subject_name == "救助股")
    assert event.after == {"name": "救助股", "parentName": "县民政局"}


async def test_unique_sub_department_is_found_without_its_parent(admin_client):
    await import_lines(admin_client, "司马玥,19900003003,县民政局/救助股")

    row = await preview_line(admin_client, "方圆,19900003002,救助股")

    assert row["departmentPath"] == ["县民政局", "救助股"]


async def test_name_of_several_sub_departments_is_an_error(admin_client):
    await import_lines(admin_client, *SAME_SECTION_NAME_LINES)

    row = await preview_line(admin_client, "方圆,19900003002,办公室")

    assert row["errorCode"] == "ambiguous_department"


async def test_name_of_several_sub_departments_means_the_current_one_for_a_member(admin_client):
    await import_lines(admin_client, *SAME_SECTION_NAME_LINES)

    row = await preview_line(admin_client, "司马玥,19900003003,办公室")

    assert row["action"] == "unchanged"


async def test_empty_department_cell_of_a_known_person_is_an_error(admin_client):
    await import_lines(admin_client, "方圆,19900003002,县水利局")

    row = await preview_line(admin_client, "方圆,19900003002,")

    assert row["errorCode"] == "missing_department"
