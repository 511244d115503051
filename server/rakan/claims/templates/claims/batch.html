{% extends "backoffice/page.html" %}

{% block actions %}
  {% if batch.status == "open" %}
    <a href="{% url 'batch-cancel' batch.id %}" class="rk-button">Cancel batch</a>
    <a href="{% url 'batch-pay' batch.id %}" class="rk-button rk-button-primary">Mark paid</a>
  {% endif %}
{% endblock %}

{% block page %}
  <section class="rk-card rk-stack">
    <div class="rk-row rk-spread">
      <span class="rk-figure">{{ total }}</span>
      <span class="rk-chip rk-{{ tone }}">{{ batch.get_status_display }}</span>
    </div>
    <dl class="rk-facts">
      <dt>Claims</dt>
      <dd>
        {{ batch.claim_count }}
        {% if employee_totals %}· <a href="{% url 'admin:claims_claim_changelist' %}?batch={{ batch.id }}" class="rk-link">View claims</a>{% endif %}
      </dd>
      <dt>Created</dt><dd>{{ batch.created_at }} by {{ batch.created_by.name }}</dd>
      {% if batch.closed_at %}<dt>{{ batch.get_status_display }}</dt><dd>{{ batch.closed_at }} by {{ batch.closed_by.name }}</dd>{% endif %}
      {% if batch.reference %}<dt>Payment reference</dt><dd>{{ batch.reference }}</dd>{% endif %}
    </dl>
  </section>
  {% if employee_totals %}
    {% url 'batch-export' batch.id as export_url %}
    <section class="rk-card rk-stack">
      <div class="rk-row rk-spread">
        <h2 class="rk-heading">Totals by employee</h2>
        <div class="rk-row">
          <a href="{{ export_url }}?format=xlsx" class="rk-button" data-download>Totals (Excel)</a>
          <a href="{{ export_url }}?format=csv" class="rk-button" data-download>Totals (CSV)</a>
          <a href="{{ export_url }}?format=xlsx&amp;content=claims" class="rk-button" data-download>Each claim (Excel)</a>
          <a href="{{ export_url }}?format=csv&amp;content=claims" class="rk-button" data-download>Each claim (CSV)</a>
        </div>
      </div>
      {% include "claims/employee_totals.html" %}
    </section>
  {% endif %}
{% endblock %}
