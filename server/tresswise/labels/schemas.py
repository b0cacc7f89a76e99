from tresswise.labels.parser import MAX_LABEL_LENGTH
from tresswise.schemas import RequestSchema, Text


class LabelRequestSchema(RequestSchema):
    text = Text(max_length=MAX_LABEL_LENGTH, required=True)
