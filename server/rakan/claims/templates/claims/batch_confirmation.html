{% extends "backoffice/confirmation.html" %}

{% block width %}{% endblock %}

{% block details %}{% include "claims/employee_totals.html" %}{% endblock %}
