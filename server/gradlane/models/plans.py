from enum import StrEnum, auto


class TaskKind(StrEnum):
    CV_UPLOAD = auto()
    CV_FIX = auto()
    DRILL = auto()
    TEST = auto()
    APPLY = auto()
    PROFILE = auto()
