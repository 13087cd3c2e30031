"""The commands that give access when nobody can sign in yet."""

import typer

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
