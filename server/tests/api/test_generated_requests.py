"""Schemathesis generates valid and invalid requests for every route, and each role sends them to the demo agency.

`FUZZ_EXAMPLE_COUNT` raises the number of requests for a longer run.
"""

import os
from random import Random

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, strategies
from hypothesis import settings as hypothesis_settings

from dev.seed.agency import seed_demo_agency
from heshu.access.models import Door
from heshu.dining.models import Menu
from heshu.directory.models import Department, Person
from heshu.documents.models import Document, RouteStep
from heshu.meetings.models import Invitation, Meeting
from heshu.vehicles.models import Driver, Vehicle, VehicleRequest
from tests.helpers import START_TIME

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))
# A leader, a staff member, a driver, the general-affairs manager and the office administrator.
CALLER_NAMES = ["陈致远", "赵文静", "马长顺", "何建华", "林晓雯"]


@pytest.fixture(autouse=True)
async def demo_agency(isolate_test, settings):
    await seed_demo_agency(settings, now=START_TIME)


@pytest.fixture
async def ids_by_parameter(fetch_rows, clock):
    """Existing ids let requests pass the lookups. The callers are excluded, so that they stay signed in."""
    meetings = await fetch_rows(Meeting, Meeting.start_at > clock.get_time())
    rows_by_parameter = {
        "department_id": await fetch_rows(Department),
        "document_id": await fetch_rows(Document),
        "door_id": await fetch_rows(Door),
        "driver_id": await fetch_rows(Driver),
        "invitation_id": await fetch_rows(Invitation, Invitation.meeting_id == meetings[0].id),
        "meeting_id": meetings,
        "menu_id": (await fetch_rows(Menu))[-10:],
        "person_id": (await fetch_rows(Person, Person.name.not_in(CALLER_NAMES)))[:40],
        "request_id": await fetch_rows(VehicleRequest),
        "step_id": await fetch_rows(RouteStep, RouteStep.state == "pending"),
        "vehicle_id": await fetch_rows(Vehicle),
    }
    return {name: [str(row.id) for row in rows] for name, rows in rows_by_parameter.items()}


def generate_cases(operation):
    cases = []
    accepts_input = bool(operation.body or operation.query)
    for mode in schemathesis.GenerationMode if accepts_input else [schemathesis.GenerationMode.POSITIVE]:

        @hypothesis_settings(
            max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
        )
        @given(operation.as_strategy(generation_mode=mode))
        def collect_case(case):
            cases.append(case)

        collect_case()
    return cases


def generate_requests(openapi_document, ids_by_parameter):
    random = Random(1)
    schemathesis.openapi.format("uuid", strategies.one_of(map(strategies.sampled_from, ids_by_parameter.values())))
    schema = schemathesis.openapi.from_dict(openapi_document)
    schema.config.generation.update(with_security_parameters=False)
    for result in schema.get_all_operations():
        for case in generate_cases(result.ok()):
            for name in sorted(case.path_parameters.keys() & ids_by_parameter.keys()):
                case.path_parameters[name] = random.choice(ids_by_parameter[name])
            yield requests.Request(**case.as_transport_kwargs(base_url="http://localhost")).prepare()


async def test_no_generated_request_causes_a_server_error(app, ids_by_parameter, fetch_rows, create_client):
    clients = [await create_client(person) for person in await fetch_rows(Person, Person.name.in_(CALLER_NAMES))]
    generated_requests = generate_requests(app.openapi(), ids_by_parameter)

    for request in sorted(generated_requests, key=lambda request: request.path_url.startswith("/auth/sign-out")):
        for client in clients:
            response = await client.request(request.method, request.url, headers=request.headers, content=request.body)
            assert not response.is_server_error, (request.method, request.url, request.body)

    # Sign-out is sorted last. Its success shows that the earlier requests were sent while signed in.
    assert response.status_code == 204
