{% extends "backoffice/page.html" %}
{% load humanize %}

{% block extrastyle %}
  {{ block.super }}
  <style>
    /* Publishing waits while a ZIP is chosen but not yet uploaded. */
    body:has([name="archive_file"]:valid) #publish,
    body:has([name="archive_file"]:invalid) #upload-reminder { display: none; }
    /* Only the upload button requires the ZIP, so its label has no asterisk. */
    label[for="id_archive_file"] span { display: none; }
  </style>
{% endblock %}

{% block actions %}
  <a class="rk-button" href="{% url 'pay-run-columns' pay_run.id %}">Change columns</a>
  {% include "payslips/pay_run/discard_form.html" %}
{% endblock %}

{% block page %}
  {% if plan.errors %}
    <p class="rk-notice rk-danger" role="alert">
      <strong>This pay run cannot be published.</strong>
      {{ pay_run.file_name }} has {{ plan.errors|length|intcomma }} problem{{ plan.errors|pluralize }}.
      Change the columns, or discard the pay run and upload a corrected file.
      {% if shown_errors|length < plan.errors|length %}The first {{ shown_errors|length }} are shown.{% endif %}
    </p>
    {% include "backoffice/imports/errors.html" with errors=shown_errors %}
  {% else %}
    <h2 class="rk-heading">Check these totals against your payroll report</h2>
    <div class="rk-grid">
      <p class="rk-card"><span class="rk-figure">{{ plan.payslips|length|intcomma }}</span> payslip{{ plan.payslips|pluralize }} to publish</p>
      <p class="rk-card"><span class="rk-figure">{{ gross }}</span> gross pay</p>
      <p class="rk-card"><span class="rk-figure">{{ net }}</span> net pay</p>
    </div>
    {% if plan.already_published_count %}
      <p class="rk-notice rk-info">Already published with the same figures, and not counted here: {{ plan.already_published_count|intcomma }}.</p>
    {% endif %}
    {% if plan.replacement_count %}
      <p class="rk-notice rk-warning">
        This replaces {{ plan.replacement_count|intcomma }} published payslip{{ plan.replacement_count|pluralize }} for {{ pay_run }}.
        For a second payslip, such as a bonus, start again with a title.
      </p>
    {% endif %}
    {% include "payslips/pay_run/list_notice.html" with items=unpaid_names tone="rk-warning" text="Active staff with no row in the export" %}
    {% include "payslips/pay_run/list_notice.html" with items=deactivated_names tone="rk-warning" text="Deactivated staff, who cannot sign in to read theirs" %}
    {% include "payslips/pay_run/list_notice.html" with items=plan.skipped_row_numbers tone="" text="Totals and rows without amounts are left out. Row numbers" %}
    {% if plan.payslips %}<div class="rk-grid">{% include "payslips/line_tables.html" %}</div>{% endif %}

    <form method="post" enctype="multipart/form-data" class="rk-card rk-stack" data-busy="Checking the PDFs…" novalidate>
      {% csrf_token %}
      <h2 class="rk-heading">Your payroll package's PDFs (optional)</h2>
      {% if plan.pdf_errors %}
        <div class="rk-notice rk-danger" role="alert">
          <strong>Upload a corrected ZIP, or remove the PDFs.</strong>
          {% if shown_pdf_errors|length < plan.pdf_errors|length %}The first {{ shown_pdf_errors|length }} of {{ plan.pdf_errors|length|intcomma }} problems are shown.{% endif %}
          <ul>{% for error in shown_pdf_errors %}<li>{{ error }}</li>{% endfor %}</ul>
        </div>
      {% elif pdf_count %}
        <p class="rk-notice rk-success">{{ pdf_count|intcomma }} PDF{{ pdf_count|pluralize }} matched.</p>
        {% include "payslips/pay_run/list_notice.html" with items=names_without_pdf tone="rk-warning" text="No PDF, so the app lays one out" %}
      {% else %}
        <p>Without them, the app lays out each PDF from the lines.</p>
      {% endif %}
      <div>
        {% include "backoffice/form_fields.html" %}
        <button type="submit" class="rk-button">{{ pdf_count|yesno:"Replace PDFs,Add PDFs" }}</button>
        {% if pdf_count %}<button type="submit" class="rk-button" formaction="{% url 'pay-run-remove-pdfs' pay_run.id %}">Remove PDFs</button>{% endif %}
      </div>
    </form>

    {% if plan.payslips and not plan.pdf_errors %}
      <p id="upload-reminder" class="rk-notice rk-warning">Press “{{ pdf_count|yesno:"Replace PDFs,Add PDFs" }}” to upload the ZIP before you publish.</p>
      <form id="publish" method="post" action="{% url 'pay-run-publish' pay_run.id %}" class="rk-card rk-row rk-spread" data-busy="Publishing…">
        {% csrf_token %}
        <p class="rk-narrow">{{ publication_notice }}</p>
        <button type="submit" class="rk-button rk-button-primary">Publish {{ plan.payslips|length|intcomma }} payslip{{ plan.payslips|pluralize }}</button>
      </form>
    {% endif %}
  {% endif %}
{% endblock %}
