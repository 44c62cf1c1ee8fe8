/**
 * Approximates the system's large text setting, which a browser lacks, by scaling the font sizes in
 * each style rule. It ignores `maxFontSizeMultiplier`, so it overstates text that has a lower cap.
 */
export function scaleText(page, factor) {
  return page.addInitScript(scale => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
      const scaledRule = rule.replace(
        /(?<=font-size:|line-height:)[\d.]+(?=px)/g,
        size => size * scale,
      );
      return insertRule.call(this, scaledRule, index);
    };
  }, factor);
}
