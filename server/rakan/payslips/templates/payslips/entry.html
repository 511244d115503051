{% extends "backoffice/page.html" %}

{% block page %}
  <form method="post" enctype="multipart/form-data" class="rk-stack" data-busy novalidate>
    {% csrf_token %}
    {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors error=None message=None %}
    {% if is_pdf_dropped %}<p class="rk-notice rk-warning">Nothing was saved. Choose the PDF again.</p>{% endif %}
    <div class="rk-card rk-grid">
      {% include "unfold/helpers/field.html" with field=form.employee %}
      {% include "unfold/helpers/field.html" with field=form.period %}
      {% include "unfold/helpers/field.html" with field=form.title %}
    </div>
    <div class="rk-grid">
      {% for heading, formset in line_groups %}
        <section class="rk-table-frame" aria-label="{{ heading }}">
          {{ formset.management_form }}{{ formset.non_form_errors }}
          <table class="rk-table">
            <thead><tr><th>{{ heading }}</th><th>Amount</th></tr></thead>
            <tbody>
              {% for line in formset %}
                <tr>
                  {% for field in line %}
                    <td>{{ field }}{% include "unfold/helpers/form_errors.html" with errors=field.errors %}</td>
                  {% endfor %}
                </tr>
              {% endfor %}
            </tbody>
          </table>
        </section>
      {% endfor %}
    </div>
    <div class="rk-card rk-grid">
      {% include "unfold/helpers/field.html" with field=form.gross_minor_units %}
      {% include "unfold/helpers/field.html" with field=form.net_minor_units %}
      <div>
        {% include "unfold/helpers/field.html" with field=form.pdf %}
        {% if "is_pdf_removed" in form.fields %}{% include "unfold/helpers/field.html" with field=form.is_pdf_removed %}{% endif %}
      </div>
    </div>
    <div class="rk-row">
      <button type="submit" class="rk-button rk-button-primary">Save and preview</button>
      <a href="{% url 'admin:payslips_payslip_changelist' %}" class="rk-button">Go back</a>
    </div>
  </form>
{% endblock %}
