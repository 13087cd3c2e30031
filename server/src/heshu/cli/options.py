"""Options that are validated by the same rules as the API's fields."""

from collections.abc import Callable
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from heshu.core.phone import Phone
from heshu.directory.schemas import PersonName


def _create_validator(adapter: TypeAdapter[str]) -> Callable[[str], str]:
    def validate_value(value: str) -> str:
        try:
            return adapter.validate_python(value.strip())
        except ValidationError as error:
            raise typer.BadParameter(error.errors()[0]["msg"]) from None

    return validate_value


PhoneOption = Annotated[
    str, typer.Option(callback=_create_validator(TypeAdapter(Phone)), help="An 11-digit mobile number.")
]
NameOption = Annotated[
    str, typer.Option(callback=_create_validator(TypeAdapter(PersonName)), help="The name shown in the directory.")
]
