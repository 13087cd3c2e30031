import subprocess
import sys
import sysconfig
import venv
from datetime import UTC, datetime
from pathlib import Path

import psycopg
import pytest

from dev.database import create_temporary_storage
from tests.operations.deployment import Deployment, get_environment

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="session")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    subprocess.run(["poetry", "build", "-q", "-f", "wheel", "-o", output_directory], cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = output_directory.iterdir()
    return wheel_path


@pytest.fixture(scope="session")
def installation_directory(tmp_path_factory, wheel_path):
    """Install the wheel in a new environment. It reads its dependencies from this one, so it needs no network."""
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, symlinks=True)
    pip_command = [sys.executable, "-m", "pip", "--python", directory / "bin" / "python"]
    subprocess.run([*pip_command, "install", "-q", "--no-index", "--no-deps", wheel_path], check=True)
    [site_packages_directory] = directory.glob("lib/python*/site-packages")
    (site_packages_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return directory


@pytest.fixture(autouse=True)
def use_system_time(isolate_test, clock):
    """The commands use the system clock, so the records that tests arrange must too."""
    clock.set_time(datetime.now(UTC))


@pytest.fixture
def environment(settings, fake_gateway):
    return get_environment(settings) | fake_gateway.get_environment()


@pytest.fixture
async def deployment(installation_directory, tmp_path, environment):
    deployment = Deployment(installation_directory / "bin" / "heshu", tmp_path, environment)
    yield deployment
    await deployment.close()


@pytest.fixture
def empty_settings(settings):
    """Settings with a second files directory, and a second database that has no tables."""
    with create_temporary_storage(settings) as empty_settings:
        with psycopg.connect(empty_settings.database_url) as connection:
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        yield empty_settings


@pytest.fixture
async def web_process(deployment):
    return await deployment.start_web_process()


@pytest.fixture
def client(deployment, web_process, admin_client):
    """An administrator's client of the running `web_process`."""
    return deployment.create_client(admin_client.headers)
