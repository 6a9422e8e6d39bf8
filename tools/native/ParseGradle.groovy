// Parses Gradle scripts without running them, and prints a line for each that fails.
// The first argument is the folder that the others are relative to.
import org.codehaus.groovy.control.MultipleCompilationErrorsException
import org.codehaus.groovy.control.SourceUnit

for (path in args.tail()) {
    try {
        def script = SourceUnit.create("Script", new File(args.head(), path).getText("UTF-8"))
        script.parse()
        script.completePhase()
        script.convert()
    } catch (MultipleCompilationErrorsException error) {
        println "$path does not parse: line ${error.errorCollector.getSyntaxError(0).line}"
    }
}
