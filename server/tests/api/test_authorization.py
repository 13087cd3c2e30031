import re
from uuid import uuid4

import pytest

from heshu.directory.models import Role
from tests.api.route_permissions import (
    AFFAIRS_MANAGER_ROUTES,
    ANY_ADMIN_ROUTES,
    INTEGRATION_ROUTES,
    OFFICE_ADMIN_ROUTES,
    PUBLIC_ROUTES,
    STAFF_ROUTES,
)
from tests.helpers import get_error

ROUTES_BY_ROLE = {
    Role.STAFF: STAFF_ROUTES,
    Role.OFFICE_ADMIN: OFFICE_ADMIN_ROUTES + ANY_ADMIN_ROUTES,
    Role.AFFAIRS_MANAGER: AFFAIRS_MANAGER_ROUTES + ANY_ADMIN_ROUTES,
}
PERSON_ROUTES = STAFF_ROUTES + OFFICE_ADMIN_ROUTES + AFFAIRS_MANAGER_ROUTES + ANY_ADMIN_ROUTES


@pytest.fixture
def openapi_routes(app):
    return {(method.upper(), path) for path, operations in app.openapi()["paths"].items() for method in operations}


def request_route(client, method, path):
    return client.request(method, re.sub(r"{\w+}", str(uuid4()), path))


def test_every_route_has_one_intended_caller(openapi_routes):
    assert sorted(PUBLIC_ROUTES + INTEGRATION_ROUTES + PERSON_ROUTES) == sorted(openapi_routes)


async def test_every_route_outside_the_public_list_rejects_an_anonymous_caller(openapi_routes, anonymous_client):
    for route in openapi_routes - set(PUBLIC_ROUTES):
        assert get_error(await request_route(anonymous_client, *route)) == (401, "unauthenticated"), route


@pytest.mark.parametrize(("method", "path"), INTEGRATION_ROUTES)
async def test_integration_route_rejects_a_person_token(create_client, method, path):
    client = await create_client(roles=list(Role))

    response = await client.request(method, path, json={"token": "P1"})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("role", Role)
async def test_role_is_forbidden_exactly_the_routes_of_other_roles(create_person, create_client, role):
    person = await create_person(roles=[role])

    forbidden_routes = set()
    for route in PERSON_ROUTES:
        # Each request has its own token, because one of the routes signs the caller out.
        response = await request_route(await create_client(person), *route)
        if response.status_code in (401, 403):
            forbidden_routes.add(route)

    assert forbidden_routes == set(PERSON_ROUTES) - set(STAFF_ROUTES + ROUTES_BY_ROLE[role])
