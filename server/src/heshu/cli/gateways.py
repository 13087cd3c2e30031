"""Selection of the SMS gateway by `SMS_GATEWAY`."""

from typing import Literal

from heshu.cli.startup import load_settings
from heshu.core.context import AppContext
from heshu.core.settings import EnvironmentSettings
from heshu.sms.cmpp.gateway import CmppSmsGateway
from heshu.sms.cmpp.settings import CmppSettings
from heshu.sms.gateway import SmsGateway
from heshu.sms.http_gateway import HttpGatewaySettings, HttpSmsGateway

GatewaySettings = CmppSettings | HttpGatewaySettings


class GatewaySelection(EnvironmentSettings):
    sms_gateway: Literal["cmpp", "http"]


def load_gateway_settings() -> GatewaySettings:
    if load_settings(GatewaySelection).sms_gateway == "cmpp":
        return load_settings(CmppSettings)
    return load_settings(HttpGatewaySettings)


def create_sms_gateway(gateway_settings: GatewaySettings, context: AppContext) -> SmsGateway:
    if isinstance(gateway_settings, CmppSettings):
        return CmppSmsGateway(gateway_settings, context)
    return HttpSmsGateway(gateway_settings, window_size=context.settings.sms_window_size)
