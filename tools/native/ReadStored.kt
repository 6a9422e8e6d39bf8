import dev.prtracker.app.summary.SummaryStore
import dev.prtracker.app.summary.Summary
import dev.prtracker.app.summary.decodeSummary
import kotlinx.serialization.json.Json
import java.io.File

/** For each folder, prints the summary that a face would get from it as JSON, or `null` for the empty face. */
fun main(folders: Array<String>) {
    for (folder in folders) {
        val summary = decodeSummary(SummaryStore(File(folder)).summary)
        println(summary?.let { Json.encodeToString(Summary.serializer(), it) })
    }
}
