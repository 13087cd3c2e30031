"""Recognition of a roster's header row."""

import re
import unicodedata
from enum import Enum

from heshu.core.errors import InvalidInputError
from heshu.directory.text import HAN_CHARACTER
from heshu.personnel.errors import PersonnelErrorCode


class Column(Enum):
    """The value is the preferred header, which the export writes."""

    NAME = "姓名"
    PHONE = "手机号"
    ORGANIZATION = "单位"
    DEPARTMENT = "部门"
    SECTION = "科室"
    TITLE = "职务"
    IS_LEADER = "是否领导"
    OFFICE_PHONE = "办公电话"
    DUTIES = "负责工作"


MAX_HEADER_ROW_NUMBER = 100

# A file can spread the department path over these columns, from the outermost level to the innermost.
DEPARTMENT_COLUMNS = (Column.ORGANIZATION, Column.DEPARTMENT, Column.SECTION)

# Normalized headers in order of preference: 电话 is the mobile number only in a file without 手机.
_SYNONYMS = {
    Column.NAME: "人员姓名 员工姓名 职工姓名 干部姓名 名字 fullname employeename staffname name 联系人",
    Column.PHONE: (
        "手机号码 手机 移动电话 联系手机 工作手机 工作号码 mobile mobilephone mobilenumber mobileno cellphone cell "
        "联系电话 电话号码 电话 联系方式 号码 phone phonenumber phoneno telephone tel number"
    ),
    Column.ORGANIZATION: "单位名称 工作单位 所在单位 所属单位 一级部门 上级部门 organization organisation agency",
    Column.DEPARTMENT: (
        "部门名称 所在部门 所属部门 部门科室 科室部门 单位部门 单位及部门 单位及科室 二级部门 "
        "department departmentname departmentpath dept"
    ),
    Column.SECTION: "科室名称 所在科室 所属科室 股室 科股室 处室 内设机构 三级部门 section division",
    Column.TITLE: "现任职务 现职务 行政职务 职务名称 职务职级 职务职称 职位 岗位 jobtitle position post title",
    Column.IS_LEADER: "是否为领导 是否领导干部 领导标识 领导干部 领导 isleader leaderflag leader",
    Column.OFFICE_PHONE: "办公室电话 办公座机 座机 座机号 座机号码 固定电话 固话 办公 officephone officetel landline",
    Column.DUTIES: "工作职责 职责 岗位职责 工作分工 职责分工 分工 分管工作 负责事项 duties responsibilities",
}
_HEADERS_BY_COLUMN = {column: [column.value, *synonyms.split()] for column, synonyms in _SYNONYMS.items()}
_PARENTHESIZED_HINT = re.compile(r"\([^()]*\)")


def is_header_row(cells: list[str]) -> bool:
    return has_column_header(cells, Column.NAME) and has_column_header(cells, Column.PHONE)


def has_column_header(cells: list[str], column: Column) -> bool:
    return any(_normalize_header(cell) in _HEADERS_BY_COLUMN[column] for cell in set(cells))


def find_column_indexes(header_cells: list[str]) -> dict[Column, int]:
    """Return the index of each recognized column, or raise if its header occurs twice."""
    headers = [_normalize_header(cell) for cell in header_cells]
    column_indexes = {}
    for column, known_headers in _HEADERS_BY_COLUMN.items():
        header = next((header for header in known_headers if header in headers), None)
        if header is None:
            continue
        if headers.count(header) > 1:
            raise InvalidInputError(
                PersonnelErrorCode.ROSTER_DUPLICATE_COLUMN,
                f"header={header!r} occurs in {headers.count(header)} columns",
                {"header": header},
            )
        column_indexes[column] = headers.index(header)
    return column_indexes


def _normalize_header(cell: str) -> str:
    """Keep the Chinese characters, or else the Latin letters: `姓 名 Name（必填）*` becomes `姓名`."""
    text = _PARENTHESIZED_HINT.sub("", unicodedata.normalize("NFKC", cell)).casefold()
    return "".join(re.findall(HAN_CHARACTER, text) or re.findall("[a-z]", text))
