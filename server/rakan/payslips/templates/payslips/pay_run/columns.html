{% extends "backoffice/page.html" %}

{% block extrastyle %}
  {{ block.super }}
  <style>
    /* Only earnings and deductions have a name. */
    tbody tr:not(:has([value="earning"]:checked, [value="deduction"]:checked)) input { visibility: hidden; }
  </style>
{% endblock %}

{% block actions %}{% include "payslips/pay_run/discard_form.html" %}{% endblock %}

{% block page %}
  <div>
    <h2 class="rk-heading">What does each column mean?</h2>
    <p>Check these once; Rakan remembers them for the next months. Leave out names, subtotals and the employer's contributions.</p>
  </div>
  <form method="post" class="rk-stack" data-busy novalidate>
    {% csrf_token %}
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead><tr><th>Column in {{ pay_run.file_name }}</th><th>Meaning</th><th>Name on the payslip</th></tr></thead>
        <tbody>
          {% for form in column_forms %}
            <tr>
              <td>
                <span class="rk-strong">{{ form.heading }}</span>
                {% if form.is_new %}<span class="rk-chip rk-warning">New</span>{% endif %}
                <br><span class="rk-muted">{{ form.sample|truncatechars:40 }}</span>
              </td>
              {% for field in form %}
                <td>{{ field }}{% include "unfold/helpers/form_errors.html" with errors=field.errors %}</td>
              {% endfor %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <div><button type="submit" class="rk-button rk-button-primary">Save and check totals</button></div>
  </form>
{% endblock %}
