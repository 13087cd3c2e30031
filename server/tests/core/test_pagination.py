import pytest
from sqlalchemy import select

from heshu.core.errors import InvalidInputError
from heshu.core.pagination import PAGE_SIZE, PagedQuery
from heshu.directory.models import Person


async def fetch_people_page(context, cursor):
    query = PagedQuery(select(Person.id), sort_columns=[Person.updated_at, Person.id], descending=True)
    async with context.db_session_factory() as db_session:
        return await query.fetch_page(db_session, cursor=cursor)


async def test_pages_hold_each_row_once_when_timestamps_are_equal(context, create_person):
    expected_ids = [(await create_person()).id for _ in range(PAGE_SIZE + 2)]

    first_page, cursor = await fetch_people_page(context, None)
    second_page, last_cursor = await fetch_people_page(context, cursor)

    assert [person["id"] for person in first_page + second_page] == sorted(expected_ids, reverse=True)
    assert last_cursor is None


@pytest.mark.parametrize("cursor", ["not base64", "WzFd", "MQ==", "页"])
async def test_malformed_cursor_is_rejected(context, cursor):
    with pytest.raises(InvalidInputError):
        await fetch_people_page(context, cursor)
