"""Base classes and page helpers of the back office."""

from collections.abc import Callable, Mapping, Sequence
from functools import wraps
from typing import Any, TypeVar, cast

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.db import models, transaction
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, reverse
from django.utils.http import url_has_allowed_host_and_scheme
from unfold import decorators
from unfold.admin import ModelAdmin as UnfoldModelAdmin

from rakan.core.admin_forms import (
    DayFirstDateField,
    PageForm,
    TimeWidget,
    add_domain_error,
    describe_domain_error,
)
from rakan.core.errors import DomainError

View = Callable[..., HttpResponseBase]
ViewMethod = TypeVar("ViewMethod", bound=Callable[..., Any])

SAVE_ERROR_KEY = "rakan.save_error"
CONFIRMATION_FIELD_NAME = "_confirmed"
BULK_ACTION_FIELD_NAMES = ("action", "select_across", ACTION_CHECKBOX_NAME)


def action(**options: Any) -> Callable[[ViewMethod], ViewMethod]:
    """unfold's decorator, whose own annotation says that its result cannot be called."""
    return cast("Callable[[ViewMethod], ViewMethod]", decorators.action(**options))


def get_return_url(request: HttpRequest) -> str:
    referrer = request.headers.get("Referer", "")
    is_own_page = url_has_allowed_host_and_scheme(referrer, request.get_host())
    # Returning a failed GET to its own URL would loop.
    is_loop = request.method == "GET" and referrer == request.build_absolute_uri()
    return referrer if is_own_page and not is_loop else reverse("admin:index")


def report_domain_errors(view: View) -> View:
    """Turn a DomainError from `view` into an error message on the previous page."""

    @wraps(view)
    def call_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return view(request, *args, **kwargs)
        except DomainError as error:
            messages.error(request, describe_domain_error(error))
            return redirect(get_return_url(request))

    return call_view


def backoffice_view(view: View) -> View:
    """Restrict a custom page to signed-in admins, with CSRF protection and no caching."""
    return admin.site.admin_view(report_domain_errors(view))


def render_page(
    request: HttpRequest, template_name: str, *, title: str, **context: Any
) -> HttpResponse:
    """Render a template that extends `backoffice/page.html`."""
    return TemplateResponse(
        request, template_name, {**admin.site.each_context(request), "title": title, **context}
    )


def render_record_page(
    request: HttpRequest, template_name: str, record: models.Model, **context: Any
) -> HttpResponse:
    """Render the page of one `record`, with a breadcrumb that leads back to its list."""
    return render_page(
        request, template_name, title=str(record), opts=record._meta, object=record, **context
    )


def confirm_action(
    request: HttpRequest,
    *,
    title: str,
    submit_label: str,
    perform: Callable[[dict[str, Any]], str | HttpResponseBase],
    return_url: str,
    description: str = "",
    facts: Sequence[tuple[str, object]] = (),
    form_class: Callable[..., forms.Form] = PageForm,
    initial: Mapping[str, Any] | None = None,
    is_destructive: bool = False,
    template_name: str = "backoffice/confirmation.html",
    **context: Any,
) -> HttpResponseBase:
    """Show a confirmation page, and call `perform` with the form's cleaned data once it is posted.

    Serves a custom page, a detail action and a bulk action alike. `perform` runs in a transaction
    and returns a success message or a response. Its DomainError is shown on the form.
    """
    is_confirmed = CONFIRMATION_FIELD_NAME in request.POST
    form = form_class(request.POST, request.FILES) if is_confirmed else form_class(initial=initial)
    if form.is_valid():
        try:
            with transaction.atomic():
                result = perform(form.cleaned_data)
        except DomainError as error:
            add_domain_error(form, error)
        else:
            if not isinstance(result, str):
                return result
            messages.success(request, result)
            return redirect(return_url)
    hidden_fields = [
        (name, value) for name in BULK_ACTION_FIELD_NAMES for value in request.POST.getlist(name)
    ]
    return render_page(
        request,
        template_name,
        title=title,
        form=form,
        hidden_fields=[*hidden_fields, (CONFIRMATION_FIELD_NAME, "1")],
        description=description,
        facts=facts,
        submit_label=submit_label,
        return_url=return_url,
        is_destructive=is_destructive,
        **context,
    )


class ModelAdmin(UnfoldModelAdmin):
    """Shows a service's DomainError on the form, or as a message after any other action."""

    # unfold leaves these unannotated, so their inferred type is the empty tuple.
    actions_list: Any = ()
    actions_detail: Any = ()
    actions_row: Any = ()
    add_fieldsets: Any = ()

    list_per_page = 50
    warn_unsaved_form = True
    empty_value_display = "–"

    def formfield_for_dbfield(
        self, db_field: "models.Field[Any, Any]", request: HttpRequest, **kwargs: Any
    ) -> Any:
        if isinstance(db_field, models.TimeField):
            kwargs.setdefault("widget", TimeWidget)
        elif db_field.get_internal_type() == "DateField":
            kwargs.setdefault("form_class", DayFirstDateField)
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def get_actions(self, request: HttpRequest) -> dict[str, Any]:
        # Bulk deletion would bypass delete_model() and the service that it calls.
        actions = super().get_actions(request)
        return {name: action for name, action in actions.items() if name != "delete_selected"}

    def get_changelist_instance(self, request: HttpRequest) -> Any:
        changelist = super().get_changelist_instance(request)
        # Without a full count, unfold heads even an unfiltered list with "results (Show all)".
        if not changelist.query and not changelist.get_filters_params():
            changelist.full_result_count = changelist.result_count
        return changelist

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        # PostgreSQL rejects a NUL character in a query parameter.
        return "\0" not in value and super().lookup_allowed(lookup, value, request)

    def get_search_results(self, request: HttpRequest, queryset: Any, search_term: str) -> Any:
        return super().get_search_results(request, queryset, search_term.replace("\0", ""))

    def get_urls(self) -> list[URLPattern]:
        urls = super().get_urls()
        for url in urls:
            url.callback = report_domain_errors(url.callback)
        return urls

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().changeform_view(request, *args, **kwargs)
        except DomainError as error:
            # The transaction has rolled back. The second pass fails validation with this error,
            # which renders the form with the submitted values.
            request.META[SAVE_ERROR_KEY] = error
            return super().changeform_view(request, *args, **kwargs)

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        form_class = super().get_form(request, *args, **kwargs)
        if SAVE_ERROR_KEY not in request.META:
            return form_class

        def clean_with_save_error(form: forms.BaseForm) -> None:
            add_domain_error(form, request.META[SAVE_ERROR_KEY])

        return type(form_class.__name__, (form_class,), {"clean": clean_with_save_error})

    def history_view(self, request: HttpRequest, object_id: str, extra_context: Any = None) -> Any:
        if not hasattr(self.opts, "simple_history_manager_attribute"):
            return super().history_view(request, object_id, extra_context)
        record = self.get_record_or_404(request, object_id)
        query = {"kind": self.opts.model_name, "record": record.pk}
        return redirect(reverse("audit-trail", query=query))

    def get_record_or_404(self, request: HttpRequest, object_id: str) -> Any:
        record = self.get_object(request, object_id)
        if record is None:
            raise Http404
        return record

    def get_changelist_url(self) -> str:
        return reverse(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")

    def get_change_url(self, record: models.Model) -> str:
        return reverse(
            f"admin:{self.opts.app_label}_{self.opts.model_name}_change", args=[record.pk]
        )


class ReadOnlyModelAdmin(ModelAdmin):
    """Lists and shows records that change only through actions or in the app."""

    # mypy compares a subclass with unfold's empty tuple unless its direct base annotates these.
    actions_list: Any = ()
    actions_detail: Any = ()

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> Any:
        # Django's history page lists only changes made through this form, and there are none.
        return super().render_change_form(
            request, context | {"show_history": False}, *args, **kwargs
        )

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
