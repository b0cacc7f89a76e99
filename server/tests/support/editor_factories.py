import factory

from tests.support.factories import ModelFactory
from tresswise.editors.models import Editor


class EditorFactory(ModelFactory):
    class Meta:
        model = Editor

    email = factory.Sequence(lambda index: f"editor{index}@example.com")
