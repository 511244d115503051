from rest_framework import serializers

from rakan.core.renderers import CamelCaseJSONRenderer
from rakan.core.serializers import Serializer


class ViewerSerializer(Serializer):
    viewer = serializers.SerializerMethodField()

    def get_viewer(self, instance):
        return self.context.get("viewer")


class ParentSerializer(Serializer):
    children = ViewerSerializer(many=True)


class NameSerializer(Serializer):
    name = serializers.CharField()


def test_context_reaches_nested_fields_of_its_own_serializer_only():
    instance = {"children": [{}]}
    contexts = [{}, {"viewer": "Aina"}, {"viewer": "Daniel"}, {}]

    results = [ParentSerializer(instance, context=context).data for context in contexts]

    assert [result["children"][0]["viewer"] for result in results] == [None, "Aina", "Daniel", None]


def test_partial_validation_affects_its_own_serializer_only():
    results = [
        NameSerializer(data={}, partial=partial).is_valid() for partial in (False, True, False)
    ]

    assert results == [False, True, False]


def test_the_renderer_converts_nested_keys_and_no_values():
    data = {"next_cursor": "a_b", "results": [{"accuracy_m": (1, {"is_read": None})}]}

    assert CamelCaseJSONRenderer().render(data) == (
        b'{"nextCursor":"a_b","results":[{"accuracyM":[1,{"isRead":null}]}]}'
    )
