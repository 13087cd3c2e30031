"""The commands that give access when nobody can sign in yet."""

import typer

from heshu.auth.codes import CODE_LIFETIME, issue_console_code
from heshu.cli.options import NameOption, PhoneOption
from heshu.cli.transaction import run_in_transaction
from heshu.directory import people


def create_admin(name: NameOption, phone: PhoneOption) -> None:
    """Add an office administrator, who then enters everyone else in the app."""
    person = run_in_transaction(
        lambda db_session, context: people.create_admin(
            db_session, name=name, phone=phone, now=context.clock.get_time()
        )
    )
    typer.echo(f"Created the office administrator {person.name}, who signs in with {person.phone}.")


def issue_code(phone: PhoneOption) -> None:
    """Print a sign-in code, for when SMS is not yet approved or is down. The audit log records it."""
    code = run_in_transaction(
        lambda db_session, context: issue_console_code(
            db_session, phone=phone, secret_key=context.settings.secret_key, now=context.clock.get_time()
        )
    )
    typer.echo(f"Sign-in code: {code} (valid once, for {CODE_LIFETIME.seconds // 60} minutes)")
