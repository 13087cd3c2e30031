from enum import StrEnum, auto


class VehicleErrorCode(StrEnum):
    VEHICLE_OVERLAP = auto()
    DRIVER_OVERLAP = auto()
    INSUFFICIENT_SEATS = auto()
    VEHICLE_RETIRED = auto()
    DRIVER_RETIRED = auto()
    DUPLICATE_PLATE = auto()
    DUPLICATE_DRIVER = auto()
    HAS_RESERVATIONS = auto()
    VEHICLE_REQUEST_STATE_CHANGED = auto()
    VEHICLE_REQUEST_NOT_STARTED = auto()
    VEHICLE_REQUEST_STARTED = auto()
    VEHICLE_REQUEST_ENDED = auto()
