"""flask-smorest with typed decorators and an operationId for each route."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

import flask_smorest
from flask import Blueprint

from refolo.api.schemas import ErrorSchema, to_camel_case

View = TypeVar("View", bound=Callable[..., Any])


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


class ApiBlueprint(flask_smorest.Blueprint, Blueprint):  # type: ignore[misc]
    """A documented blueprint. Its name is the OpenAPI tag and the app's cache tag."""

    def route(self, rule: str, **options: Any) -> Callable[[View], View]:
        """Register a view. Its function name, in camelCase, names the generated endpoint."""
        register_view = super().route(rule, **options)

        def decorate_view(view: View) -> View:
            add_operation_id = self.doc(operationId=to_camel_case(view.__name__))
            return register_view(add_operation_id(view))

        return decorate_view

    # Flask types these for views that return a response. These views return what a schema dumps.
    def get(self, rule: str, **options: Any) -> Callable[[View], View]:
        return self.route(rule, methods=["GET"], **options)

    def post(self, rule: str, **options: Any) -> Callable[[View], View]:
        return self.route(rule, methods=["POST"], **options)

    def put(self, rule: str, **options: Any) -> Callable[[View], View]:
        return self.route(rule, methods=["PUT"], **options)

    def patch(self, rule: str, **options: Any) -> Callable[[View], View]:
        return self.route(rule, methods=["PATCH"], **options)

    def delete(self, rule: str, **options: Any) -> Callable[[View], View]:
        return self.route(rule, methods=["DELETE"], **options)

    def arguments(self, schema: Any, **options: Any) -> Callable[[View], View]:
        return cast(Callable[[View], View], super().arguments(schema, **options))

    def response(self, status: int, schema: Any = None, **options: Any) -> Callable[[View], View]:
        return cast(Callable[[View], View], super().response(status, schema, **options))

    @staticmethod
    def doc(**operation: Any) -> Callable[[View], View]:
        return cast(Callable[[View], View], flask_smorest.Blueprint.doc(**operation))
