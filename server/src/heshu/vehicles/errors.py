from enum import StrEnum, auto


class VehicleErrorCode(StrEnum):
    VEHICLE_OVERLAP = auto()
    DRIVER_OVERLAP = auto()
    INSUFFICIENT_SEATS = auto()
